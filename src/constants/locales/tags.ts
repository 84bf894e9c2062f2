export const tags = {
  "en": {
    "equipmentTitle": "Devices and tags",
    "devices": "Devices",
    "tags": "Tags",
    "device": "Device",
    "tag": "Tag",
    "on": "On",
    "off": "Off",
    "offlineSince": "Offline · {{time}}",
    "qualities": {
      "bad": "Bad signal",
      "uncertain": "Uncertain"
    },
    "dataTypes": {
      "number": "Number",
      "bool": "On or off",
      "string": "Text"
    },
    "ranges": {
      "hour": "1 h",
      "day": "24 h",
      "week": "7 d",
      "month": "30 d"
    },
    "limit": "Limit {{value}}",
    "chartLabel": "Trend, between {{min}} and {{max}}",
    "noHistory": "No values were recorded in this period.",
    "emptyDevicesTitle": "No devices yet",
    "emptyDevicesBody": "A device is a pump, tank or machine. Managers add them under Devices and tags.",
    "emptyTagsTitle": "No tags yet",
    "emptyTagsBody": "Tags are the live values of your plant. Managers import them under Data sources.",
    "emptyDeviceTagsBody": "Choose this device when you import or edit a tag.",
    "noDevice": "No device",
    "newDevice": "New device",
    "editDevice": "Edit device",
    "editTag": "Edit tag",
    "devicePlaceholder": "Feed pump P-101",
    "description": "Description",
    "unit": "Unit",
    "deleteDeviceBody": "Its tags and alarms keep working, without a device.",
    "deleteTagBody": "Recording stops and its alarms are deleted. Importing it again brings its history back."
  },
  "ar": {
    "equipmentTitle": "المعدات ونقاط القياس",
    "devices": "المعدات",
    "tags": "نقاط القياس",
    "device": "المعدة",
    "tag": "نقطة القياس",
    "on": "يعمل",
    "off": "متوقف",
    "offlineSince": "غير متصل · {{time}}",
    "qualities": {
      "bad": "إشارة سيئة",
      "uncertain": "غير مؤكدة"
    },
    "dataTypes": {
      "number": "رقم",
      "bool": "تشغيل أو إيقاف",
      "string": "نص"
    },
    "ranges": {
      "hour": "ساعة",
      "day": "24 س",
      "week": "7 أيام",
      "month": "30 يومًا"
    },
    "limit": "الحد {{value}}",
    "chartLabel": "المنحنى، بين {{min}} و{{max}}",
    "noHistory": "لم تُسجَّل قيم في هذه الفترة.",
    "emptyDevicesTitle": "لا توجد معدات بعد",
    "emptyDevicesBody": "المعدة مضخة أو خزان أو آلة. يضيفها المديرون من المعدات ونقاط القياس.",
    "emptyTagsTitle": "لا توجد نقاط قياس بعد",
    "emptyTagsBody": "نقاط القياس هي قيم منشأتك الحية. يستوردها المديرون من مصادر البيانات.",
    "emptyDeviceTagsBody": "اختر هذه المعدة عند استيراد نقطة قياس أو تعديلها.",
    "noDevice": "بلا معدة",
    "newDevice": "معدة جديدة",
    "editDevice": "تعديل المعدة",
    "editTag": "تعديل نقطة القياس",
    "devicePlaceholder": "مضخة التغذية P-101",
    "description": "الوصف",
    "unit": "الوحدة",
    "deleteDeviceBody": "تبقى نقاط قياسها وإنذاراتها تعمل بلا معدة.",
    "deleteTagBody": "يتوقف التسجيل وتُحذف إنذاراتها. استيرادها مجددًا يعيد سجلها."
  }
} as const;
