export const home = {
  en: {
    greetings: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    sourcesLive_one: '1 source live',
    sourcesLive_other: 'all {{count}} sources live',
    sourcesDown_one: '1 source down',
    sourcesDown_other: '{{count}} sources down',
    activeAlarms: 'Active alarms',
    myWorkOrders: 'My work orders',
    unread: 'Unread',
    needsYouNow: 'Needs you now',
    quietTitle: 'All quiet',
    quietBody: 'Alarms and work that need you show up here.',
    setupTitle: 'Set up your plant',
    setup: {
      has_source: {
        title: 'Connect a data source',
        body: 'A PLC or gateway on your network.',
      },
      has_tag: {
        title: 'Import tags',
        body: 'Pick the values to watch.',
      },
      has_alarm: {
        title: 'Create an alarm',
        body: 'Set a limit and who hears of it.',
      },
      has_teammate: {
        title: 'Invite your team',
        body: 'Each person joins with a code.',
      },
    },
  },
  ar: {
    greetings: {
      morning: 'صباح الخير، {{name}}',
      afternoon: 'طاب يومك، {{name}}',
      evening: 'مساء الخير، {{name}}',
    },
    sourcesLive_zero: '{{count}} مصدرًا متصلًا',
    sourcesLive_one: 'مصدر واحد متصل',
    sourcesLive_two: 'المصدران متصلان',
    sourcesLive_few: '{{count}} مصادر متصلة',
    sourcesLive_many: '{{count}} مصدرًا متصلًا',
    sourcesLive_other: '{{count}} مصدرًا متصلًا',
    sourcesDown_zero: '{{count}} مصدرًا متوقفًا',
    sourcesDown_one: 'مصدر واحد متوقف',
    sourcesDown_two: 'مصدران متوقفان',
    sourcesDown_few: '{{count}} مصادر متوقفة',
    sourcesDown_many: '{{count}} مصدرًا متوقفًا',
    sourcesDown_other: '{{count}} مصدرًا متوقفًا',
    activeAlarms: 'إنذارات نشطة',
    myWorkOrders: 'أوامر عملي',
    unread: 'غير مقروءة',
    needsYouNow: 'يحتاجك الآن',
    quietTitle: 'كل شيء هادئ',
    quietBody: 'تظهر هنا الإنذارات والأعمال التي تحتاجك.',
    setupTitle: 'جهّز منشأتك',
    setup: {
      has_source: {
        title: 'اربط مصدر بيانات',
        body: 'وحدة PLC أو بوابة على شبكتك.',
      },
      has_tag: {
        title: 'استورد نقاط القياس',
        body: 'اختر القيم التي تريد مراقبتها.',
      },
      has_alarm: {
        title: 'أنشئ إنذارًا',
        body: 'حدّد الحد ومن يُبلَّغ به.',
      },
      has_teammate: {
        title: 'ادعُ فريقك',
        body: 'ينضم كل شخص برمز.',
      },
    },
  },
};
