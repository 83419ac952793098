export const welcome = {
  skip: 'דילוג',
  next: 'הבא',
  start: 'יוצאים לדרך',
  progress: 'שלב {{number}} מתוך {{total}}',
  discover: {
    title: 'מפות שאנשים יצרו',
    message: 'כל סיכה היא מקום שמישהו אהב, עם כמה מילים שמסבירות למה שווה להגיע.',
    sampleTitle: 'בית הקפה שבפינה',
    sampleText: 'שבו ליד החלון, לפני עשר.',
  },
  collect: {
    title: 'ראיתם מקום בפוסט?',
    message: 'שתפו לכאן פוסט או קישור למפה, והמקומות שבו יופיעו במפה שלכם.',
    sampleTitle: 'נמצאו 3 מקומות',
    sampleText: 'מהפוסט ששיתפתם',
  },
  travel: {
    title: 'לוקחים את המפה לדרך',
    message: 'מפות ששמרתם נפתחות גם בלי קליטה. מסמנים כל מקום שביקרתם בו.',
    sampleTitle: 'סוף שבוע רגוע',
    sampleText: 'ביקרתם ב־2 מתוך 4',
  },
} as const;
