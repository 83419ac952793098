export const mapDetail = {
  expandList: 'הרחבת הרשימה',
  showMap: 'הצגת המפה',
  showAllPlaces: 'הצגת כל המקומות',
  showOnMap: 'הצגת {{name}} במפה',
  empty: { title: 'עדיין אין מקומות', message: 'מקומות שיתווספו למפה יופיעו כאן.' },
  unavailable: {
    title: 'המפה לא זמינה',
    message: 'המפה נמחקה או שהשיתוף שלה הופסק.',
    action: 'לגילוי מפות אחרות',
  },
} as const;
