export const profile = {
  "en": {
    "title": "Your profile",
    "addPhoto": "Add photo",
    "changePhoto": "Change photo",
    "removePhoto": "Remove photo",
    "saved": "Profile saved",
    "changePassword": "Change password",
    "currentPassword": "Current password",
    "newPassword": "New password",
    "passwordNotice": "Your other phones are signed out. This one stays signed in.",
    "passwordChanged": "Password changed",
    "deleteAccount": "Delete account",
    "deletion": {
      "removedTitle": "Removed for good",
      "removedBody": "Your e-mail address, password, photo and position, and your place in groups.",
      "keptTitle": "Kept, under your name",
      "keptBody": "Work records, alarm acknowledgements and the messages you sent.",
      "unsent": "Work or messages on this phone haven’t been sent yet. They will be lost.",
      "confirmTitle": "Delete your account?",
      "confirmBody": "Nobody can undo this, not even an admin."
    },
    "errors": {
      "password_incorrect": "That isn’t your password."
    }
  },
  "ar": {
    "title": "ملفك الشخصي",
    "addPhoto": "إضافة صورة",
    "changePhoto": "تغيير الصورة",
    "removePhoto": "إزالة الصورة",
    "saved": "حُفظ الملف الشخصي",
    "changePassword": "تغيير كلمة المرور",
    "currentPassword": "كلمة المرور الحالية",
    "newPassword": "كلمة المرور الجديدة",
    "passwordNotice": "يُسجَّل خروجك من هواتفك الأخرى، ويبقى هذا الهاتف مسجّلًا.",
    "passwordChanged": "تغيّرت كلمة المرور",
    "deleteAccount": "حذف الحساب",
    "deletion": {
      "removedTitle": "يُحذف نهائيًا",
      "removedBody": "بريدك وكلمة مرورك وصورتك وموقعك وعضويتك في المجموعات.",
      "keptTitle": "يبقى باسمك",
      "keptBody": "سجلات العمل والإقرارات بالإنذارات والرسائل التي أرسلتها.",
      "unsent": "على هذا الهاتف عمل أو رسائل لم تُرسل بعد، وستضيع.",
      "confirmTitle": "حذف حسابك؟",
      "confirmBody": "لا يمكن لأحد التراجع عن هذا، ولا حتى المسؤول."
    },
    "errors": {
      "password_incorrect": "هذه ليست كلمة مرورك."
    }
  }
};
