export const inbox = {
  en: {
    title: 'Notifications',
    markAllRead: 'Mark all as read',
    unread: 'Unread',
    emptyTitle: 'Nothing new',
    emptyBody: 'Alarms, new work, source failures and messages for you appear here.',
    permissionDenied:
      'Notifications are off for Gaugewalk, so this phone won’t sound for alarms or messages.',
    openSettings: 'Open settings',
  },
  ar: {
    title: 'الإشعارات',
    markAllRead: 'تعليم الكل كمقروء',
    unread: 'غير مقروء',
    emptyTitle: 'لا جديد',
    emptyBody: 'تظهر هنا الإنذارات والأعمال الجديدة وأعطال المصادر والرسائل الموجّهة إليك.',
    permissionDenied: 'إشعارات Gaugewalk متوقفة، فلن ينبّهك هذا الهاتف إلى الإنذارات أو الرسائل.',
    openSettings: 'فتح الإعدادات',
  },
};
