export const place = {
  distance: { meters: '{{value}} מ׳', kilometers: '{{value}} ק״מ' },
  duration: {
    minutes: 'כ־{{minutes}} דק׳',
    hours: 'כ־{{hours}} שע׳',
    hoursAndMinutes: 'כ־{{hours}} שע׳ ו־{{minutes}} דק׳',
  },
  travelMode: { walking: '{{duration}} ברגל', driving: '{{duration}} ברכב' },
  droppedPin: 'הסיכה שנעצתם',
  openMap: 'פתיחת המפה',
  credit: 'התגלה בזכות {{name}}',
  copyAddress: 'העתקת הכתובת',
  addressCopied: 'הכתובת הועתקה',
  directions: 'ניווט',
  directionsApps: { apple: 'המפות של Apple', google: 'מפות Google', waze: 'Waze' },
  linkFailed: 'לא הצלחנו לפתוח את הקישור.',
  booking: {
    title: 'הזמנה מראש',
    commission: 'הזמנה בקישור עשויה לזכות את {{name}} בעמלה.',
  },
  media: {
    viewPhoto: 'הצגת תמונה {{number}} מתוך {{total}}',
    previous: 'התמונה הקודמת',
    next: 'התמונה הבאה',
    mute: 'השתקה',
    unmute: 'הפעלת הקול',
    play: 'הפעלת הסרטון',
    pause: 'השהיית הסרטון',
  },
  unavailable: {
    title: 'המקום לא זמין',
    message: 'הוא הוסר, או שהמפה שלו כבר לא משותפת.',
  },
} as const;
