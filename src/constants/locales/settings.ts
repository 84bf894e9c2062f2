export const settings = {
  en: {
    title: 'Profile and settings',
    plant: 'Plant',
    administration: 'Administration',
    thisPhone: 'This phone',
    theme: 'Theme',
    themes: {
      system: 'Automatic',
      light: 'Light',
      dark: 'Dark',
    },
    language: 'Language',
    languages: {
      system: 'Automatic',
      en: 'English',
      ar: 'العربية',
    },
    signOut: {
      title: 'Sign out?',
      body: 'This phone stops receiving your alarms.',
      confirm: 'Sign out',
    },
  },
  ar: {
    title: 'الملف الشخصي والإعدادات',
    plant: 'المنشأة',
    administration: 'الإدارة',
    thisPhone: 'هذا الهاتف',
    theme: 'المظهر',
    themes: {
      system: 'تلقائي',
      light: 'فاتح',
      dark: 'داكن',
    },
    language: 'اللغة',
    languages: {
      system: 'تلقائي',
      en: 'English',
      ar: 'العربية',
    },
    signOut: {
      title: 'تسجيل الخروج؟',
      body: 'سيتوقف هذا الهاتف عن استقبال إنذاراتك.',
      confirm: 'تسجيل الخروج',
    },
  },
};
