export const myMaps = {
  newMap: 'מפה חדשה',
  import: 'ייבוא קובץ',
  editLabel: 'עריכת {{title}}',
  empty: {
    title: 'המפה הראשונה שלך',
    message: 'אוספים מקומות אהובים, מספרים למה, ושולחים את המפה לחברים.',
  },
  signedOut: {
    title: 'מפות משלך',
    message: 'עם חשבון אפשר לאסוף מקומות אהובים, לכתוב עליהם ולשתף אותם בקישור.',
  },
} as const;
