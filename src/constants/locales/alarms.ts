export const alarms = {
  "en": {
    "alarm": "Alarm",
    "states": {
      "open": "Open",
      "active": "Active",
      "cleared": "History"
    },
    "empty": {
      "open": "Nothing needs attention",
      "active": "No active alarms",
      "cleared": "No history yet",
      "body": "When a value crosses the limit in an alarm rule, it shows up here."
    },
    "priorityLabel": "Priority {{priority}}",
    "acknowledge": "Acknowledge",
    "acknowledgeOffline": "You’re offline. Acknowledging needs a connection, so your team can see it.",
    "activeFor": "Active for {{duration}}",
    "activePill": "Active {{duration}}",
    "cleared": "Cleared",
    "acknowledgedBy": "Acknowledged by {{name}}, {{time}}",
    "clearedAcknowledged": "Cleared {{time}}, acknowledged by {{name}}",
    "clearedUnacknowledged": "Cleared {{time}}, not acknowledged",
    "history": "History",
    "triggeredAt": "Triggered at {{value}}",
    "triggeredByBadSignal": "Triggered by a bad signal",
    "acknowledgedAfter": "Acknowledged by {{name}} in {{duration}}",
    "clearReasons": {
      "recovered": "Cleared after {{duration}}",
      "condition_changed": "Closed: the rule was changed",
      "disabled": "Closed: the alarm was turned off",
      "archived": "Closed: the alarm was deleted"
    },
    "openTag": "Open tag",
    "rulesTitle": "Alarm rules",
    "noRulesTitle": "No alarm rules yet",
    "noRulesBody": "Pick a tag, set its limit and choose who hears of it.",
    "noRulesReaderBody": "A manager or an admin can add one.",
    "rules": {
      "gt": "Above {{value}}",
      "lt": "Below {{value}}",
      "eq": "Equal to {{value}}",
      "bad_quality": "Bad signal"
    },
    "newAlarm": "New alarm",
    "editAlarm": "Edit alarm",
    "saveAlarm": "Save alarm",
    "deleteBody": "It stops watching its tag. Its history is kept.",
    "namePlaceholder": "Bearing temperature high",
    "condition": "Trigger when",
    "conditions": {
      "gt": "The value is above",
      "lt": "The value is below",
      "eq": "The value equals",
      "bad_quality": "The signal is bad"
    },
    "state": "State",
    "threshold": "Limit",
    "deadband": "Deadband",
    "deadbandHint": "The deadband is how far the value must come back before the alarm clears.",
    "clearsAt": "Clears once the value is back at {{value}}.",
    "priority": "Priority",
    "priorities": {
      "1": "Critical",
      "2": "High",
      "3": "Medium",
      "4": "Low"
    },
    "notifiesAtOnce": "Notifies at once",
    "notifiesLater": "Notifies if still active after 5 minutes",
    "notifyPeople": "Notify people",
    "notifyGroups": "Notify groups",
    "noRecipients": "Nobody will be notified. The alarm only shows in the list.",
    "enabled": "Alarm is on",
    "enabledHint": "Turning it off closes it if it’s active.",
    "errors": {
      "deadband_negative": "Enter 0 or more.",
      "recipient_not_allowed": "New hires and contractors don’t receive alarms.",
      "condition_not_supported": "A text tag can only alarm on a bad signal."
    }
  },
  "ar": {
    "alarm": "الإنذار",
    "states": {
      "open": "المفتوحة",
      "active": "النشطة",
      "cleared": "السجل"
    },
    "empty": {
      "open": "لا شيء يحتاج انتباهك",
      "active": "لا توجد إنذارات نشطة",
      "cleared": "لا يوجد سجل بعد",
      "body": "عندما تتجاوز قيمة الحد في قاعدة إنذار تظهر هنا."
    },
    "priorityLabel": "الأولوية {{priority}}",
    "acknowledge": "إقرار",
    "acknowledgeOffline": "أنت غير متصل. الإقرار يحتاج اتصالًا ليراه فريقك.",
    "activeFor": "نشط منذ {{duration}}",
    "activePill": "نشط {{duration}}",
    "cleared": "زال",
    "acknowledgedBy": "أقرّ به {{name}}، {{time}}",
    "clearedAcknowledged": "زال {{time}}، أقرّ به {{name}}",
    "clearedUnacknowledged": "زال {{time}}، دون إقرار",
    "history": "السجل",
    "triggeredAt": "انطلق عند {{value}}",
    "triggeredByBadSignal": "انطلق بسبب إشارة سيئة",
    "acknowledgedAfter": "أقرّ به {{name}} خلال {{duration}}",
    "clearReasons": {
      "recovered": "زال بعد {{duration}}",
      "condition_changed": "أُغلق: تغيّرت القاعدة",
      "disabled": "أُغلق: أُوقف الإنذار",
      "archived": "أُغلق: حُذف الإنذار"
    },
    "openTag": "فتح نقطة القياس",
    "rulesTitle": "قواعد الإنذار",
    "noRulesTitle": "لا توجد قواعد إنذار بعد",
    "noRulesBody": "اختر نقطة قياس وحدّد حدّها ومن يُبلَّغ به.",
    "noRulesReaderBody": "يمكن للمدير أو المسؤول إضافة قاعدة.",
    "rules": {
      "gt": "أعلى من {{value}}",
      "lt": "أقل من {{value}}",
      "eq": "يساوي {{value}}",
      "bad_quality": "إشارة سيئة"
    },
    "newAlarm": "إنذار جديد",
    "editAlarm": "تعديل الإنذار",
    "saveAlarm": "حفظ الإنذار",
    "deleteBody": "سيتوقف عن مراقبة نقطة القياس، ويبقى سجله.",
    "namePlaceholder": "ارتفاع حرارة المحمل",
    "condition": "ينطلق عندما",
    "conditions": {
      "gt": "تكون القيمة أعلى من",
      "lt": "تكون القيمة أقل من",
      "eq": "تساوي القيمة",
      "bad_quality": "تكون الإشارة سيئة"
    },
    "state": "الحالة",
    "threshold": "الحد",
    "deadband": "النطاق الميت",
    "deadbandHint": "النطاق الميت هو مقدار رجوع القيمة اللازم ليزول الإنذار.",
    "clearsAt": "يزول عندما تعود القيمة إلى {{value}}.",
    "priority": "الأولوية",
    "priorities": {
      "1": "حرجة",
      "2": "عالية",
      "3": "متوسطة",
      "4": "منخفضة"
    },
    "notifiesAtOnce": "يُبلِّغ فورًا",
    "notifiesLater": "يُبلِّغ إن بقي نشطًا 5 دقائق",
    "notifyPeople": "إبلاغ أشخاص",
    "notifyGroups": "إبلاغ مجموعات",
    "noRecipients": "لن يُبلَّغ أحد. سيظهر الإنذار في القائمة فقط.",
    "enabled": "الإنذار مفعّل",
    "enabledHint": "إيقافه يغلقه إن كان نشطًا.",
    "errors": {
      "deadband_negative": "أدخل 0 أو أكثر.",
      "recipient_not_allowed": "الموظفون الجدد والمقاولون لا يستقبلون الإنذارات.",
      "condition_not_supported": "نقطة القياس النصية تُنذر عند سوء الإشارة فقط."
    }
  }
} as const;
