export const pickers = {
  place: {
    searchPlaceholder: 'חיפוש לפי שם או כתובת',
    prompt: 'איפה זה?',
    dropHint: 'אפשר לבחור תוצאה מהחיפוש, או לגעת במפה כדי לסמן נקודה.',
    droppedPin: 'נקודה שסימנת',
    adjustHint: 'אפשר לגרור את הסימון כדי לדייק.',
    noResults: 'לא מצאנו מקום בשם הזה. אפשר לנסות איות אחר, או לגעת במפה כדי לסמן נקודה.',
    attribution: '© תורמי OpenStreetMap, GeoNames',
    confirm: 'זה המקום',
  },
  country: {
    title: 'בחירת מדינה',
    searchPlaceholder: 'חיפוש מדינה',
    noResults: 'לא מצאנו מדינה בשם הזה. אפשר לנסות איות אחר.',
  },
  map: {
    title: 'הוספה למפה',
    newMap: 'מפה חדשה',
    titleLabel: 'שם המפה',
    privateHint: 'המפה גלויה רק לך, עד לשיתוף.',
    create: 'יצירת המפה',
  },
};
