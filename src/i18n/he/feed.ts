export const feed = {
  modes: { near: 'לידי', worldwide: 'בכל העולם' },
  locationNotice: 'אין לנו את המיקום שלך, ולכן מוצגים מקומות מכל העולם.',
  openMap: 'למפה',
  openPlace: 'פתיחת {{name}}',
  saved: 'נשמר',
  expandNote: 'להמשך קריאה',
  collapseNote: 'הצגת פחות',
  mediaPosition: '{{number}} מתוך {{total}}',
  mediaFailed: { photo: 'התמונה לא נטענה.', video: 'אי אפשר לנגן את הסרטון כרגע.' },
  goWorldwide: 'למקומות בכל העולם',
  startAgain: 'חזרה להתחלה',
  refresh: 'רענון',
  empty: {
    near: {
      title: 'עדיין אין כלום בסביבה',
      message: 'אף יוצר עוד לא שיתף תמונות בטווח של 25 ק״מ מכאן.',
    },
    worldwide: {
      title: 'עדיין אין כאן כלום',
      message: 'מקומות יופיעו כאן כשיוצרים יפרסמו מפות עם תמונות או סרטונים.',
    },
  },
  end: {
    near: {
      title: 'זה הכול בסביבה',
      message: 'ראית את כל המקומות בטווח של 25 ק״מ. שאר העולם במרחק נגיעה.',
    },
    worldwide: {
      title: 'ראית הכול',
      message: 'אלה כל המקומות בינתיים. מקומות חדשים יופיעו בראש הפיד.',
    },
  },
};
