export const assistant = {
  title: 'העוזר',
  open: 'שאלה לעוזר',
  welcome: {
    title: 'מה בא לכם?',
    message: 'תארו מקום בעברית או באנגלית. כל תשובה היא המלצה אישית של יוצרים.',
  },
  examples: {
    rooftop: 'בר שקט על הגג',
    pastry: 'מאפים בליסבון',
    waterfall: 'מפל באיסלנד',
  },
  suggestions: {
    sunset: 'מקום לשקיעה',
    breakfast: 'ארוחת בוקר',
    coffee: 'קפה טוב',
    wine: 'בר יין',
    garden: 'גן שקט',
    museum: 'מוזיאון',
  },
  newChat: 'שיחה חדשה',
  nearMe: 'לידי',
  placeholder: 'תארו מקום…',
  send: 'שליחה',
  searching: 'מחפשים בהמלצות של היוצרים…',
  found: {
    nearby_one: 'המלצה אחת של יוצרים לידכם.',
    nearby_two: 'שתי המלצות של יוצרים לידכם.',
    nearby_other: '{{count}} המלצות של יוצרים לידכם.',
    destination_one: 'המלצה אחת של יוצרים לחיפוש ״{{destination}}״.',
    destination_two: 'שתי המלצות של יוצרים לחיפוש ״{{destination}}״.',
    destination_other: '{{count}} המלצות של יוצרים לחיפוש ״{{destination}}״.',
    worldwide_one: 'המלצה אחת של יוצרים מרחבי העולם.',
    worldwide_two: 'שתי המלצות של יוצרים מרחבי העולם.',
    worldwide_other: '{{count}} המלצות של יוצרים מרחבי העולם.',
  },
  noMatch: {
    nearby: 'לא נמצאו לידכם המלצות מתאימות. נסו אזור רחב יותר או מילים אחרות.',
    destination:
      'לא נמצאו המלצות מתאימות לחיפוש ״{{destination}}״. נסו אזור רחב יותר או מילים אחרות.',
    worldwide: 'עדיין אין המלצות מתאימות. נסו פחות מילים, למשל סוג המקום ודבר אחד שחשוב לכם.',
  },
  widen: 'חיפוש בכל העולם',
} as const;
