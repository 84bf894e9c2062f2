export const timeline = {
  en: {
    addNote: 'Add a note',
    note: 'Note',
    noteHint: 'It stays in this device’s timeline and shows in the shift handover.',
    outOfRange: 'Out of range',
    emptyTitle: 'Nothing has happened yet',
    emptyBody: 'This device’s alarms, work, readings and notes collect here.',
  },
  ar: {
    addNote: 'إضافة ملاحظة',
    note: 'ملاحظة',
    noteHint: 'تبقى في سجل هذه المعدة وتظهر في تسليم الوردية.',
    outOfRange: 'خارج النطاق',
    emptyTitle: 'لم يحدث شيء بعد',
    emptyBody: 'تتجمع هنا إنذارات هذه المعدة وأعمالها وقراءاتها وملاحظاتها.',
  },
};
