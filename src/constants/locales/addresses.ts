export const addresses = {
  "en": {
    "newTitle": "Add a tag",
    "addByHand": "Add a tag by address",
    "editTitle": "Edit address",
    "add": "Add tag",
    "historyKept": "The tag keeps its alarms and history. Past readings aren’t recalculated.",
    "dataType": "Kind of value",
    "nodeId": "Node ID",
    "nodeIdHint": "As your OPC UA tool shows it.",
    "topic": "Topic",
    "jsonPath": "JSON field",
    "jsonPathHint": "Such as motor.temp. Leave empty if the message is the value itself.",
    "staleAfter": "Mark as bad after silence of",
    "staleAfterHint": "Use 0 for a device that publishes only when the value changes.",
    "conventions": {
      "reference": "Number (40001)",
      "literal": "Address (from 0)"
    },
    "reference": "Register number",
    "referenceHint": "As in the device’s manual: 40001 is holding register 0, 30001 is input register 0.",
    "resolved": "Reads {{table}}, address {{address}}.",
    "table": "Table",
    "address": "Address",
    "addressHint": "Sent to the device exactly as typed. The first address is 0.",
    "addressCaption": "Address {{address}}",
    "startAddress": "Start at address or number, such as 40101",
    "tables": {
      "holding": "Holding registers",
      "input": "Input registers",
      "coil": "Coils",
      "discrete": "Discrete inputs"
    },
    "shortTables": {
      "holding": "Holding",
      "input": "Input",
      "coil": "Coils",
      "discrete": "Discrete"
    },
    "valueType": "Stored as",
    "valueTypes": {
      "uint16": "16-bit unsigned",
      "int16": "16-bit signed",
      "uint32": "32-bit unsigned",
      "int32": "32-bit signed",
      "float32": "32-bit float",
      "uint64": "64-bit unsigned",
      "int64": "64-bit signed",
      "float64": "64-bit float"
    },
    "bit": "Single bit",
    "bitHint": "Leave empty to read the whole number. 0 is the lowest bit.",
    "scale": "Multiply by",
    "offset": "Then add",
    "unitIdHint": "Only if this tag is on another unit than the source’s ({{unitId}}).",
    "preview": "Value now",
    "previewHint": "Pick the byte order that shows the right value.",
    "readAgain": "Read again",
    "orders": {
      "ABCD": "Big-endian",
      "CDAB": "Words swapped",
      "BADC": "Bytes swapped",
      "DCBA": "Little-endian"
    },
    "errors": {
      "node_id_invalid": "That isn’t a valid address for this source. Check it against the example.",
      "node_id_taken": "Another tag already reads this address.",
      "data_type_conflict": "A tag with another kind of value already reads this address.",
      "sparkplug_unsupported": "Sparkplug B isn’t supported. Publish the value as plain text or JSON on another topic.",
      "topic_invalid": "Enter one topic, without + or #.",
      "reference_invalid": "Enter five or six digits, such as 40001, or switch to Address.",
      "address_invalid": "Enter an address from 0 to 65535.",
      "bit_invalid": "Enter a bit that this type has, counting from 0.",
      "scale_invalid": "Enter a number other than 0.",
      "unit_id_invalid": "Enter a unit ID from 0 to 255."
    }
  },
  "ar": {
    "newTitle": "إضافة نقطة قياس",
    "addByHand": "إضافة نقطة بالعنوان",
    "editTitle": "تعديل العنوان",
    "add": "إضافة النقطة",
    "historyKept": "تحتفظ النقطة بإنذاراتها وسجلها. لا يُعاد حساب القراءات السابقة.",
    "dataType": "نوع القيمة",
    "nodeId": "معرّف العقدة",
    "nodeIdHint": "كما تعرضه أداة OPC UA لديك.",
    "topic": "الموضوع",
    "jsonPath": "حقل JSON",
    "jsonPathHint": "مثل motor.temp. اتركه فارغًا إن كانت الرسالة هي القيمة نفسها.",
    "staleAfter": "اعتبارها غير صالحة بعد صمت مدته",
    "staleAfterHint": "استخدم 0 لجهاز لا ينشر إلا عند تغيّر القيمة.",
    "conventions": {
      "reference": "رقم (40001)",
      "literal": "عنوان (من 0)"
    },
    "reference": "رقم السجل",
    "referenceHint": "كما في دليل الجهاز: 40001 هو سجل الاحتفاظ 0، و30001 هو سجل الإدخال 0.",
    "resolved": "يقرأ {{table}}، العنوان {{address}}.",
    "table": "الجدول",
    "address": "العنوان",
    "addressHint": "يُرسل إلى الجهاز كما هو. العنوان الأول هو 0.",
    "addressCaption": "العنوان {{address}}",
    "startAddress": "ابدأ من عنوان أو رقم، مثل 40101",
    "tables": {
      "holding": "سجلات الاحتفاظ",
      "input": "سجلات الإدخال",
      "coil": "الملفات",
      "discrete": "المداخل المنفصلة"
    },
    "shortTables": {
      "holding": "احتفاظ",
      "input": "إدخال",
      "coil": "ملفات",
      "discrete": "منفصلة"
    },
    "valueType": "مخزّنة بصيغة",
    "valueTypes": {
      "uint16": "16 بت بلا إشارة",
      "int16": "16 بت بإشارة",
      "uint32": "32 بت بلا إشارة",
      "int32": "32 بت بإشارة",
      "float32": "32 بت عشري",
      "uint64": "64 بت بلا إشارة",
      "int64": "64 بت بإشارة",
      "float64": "64 بت عشري"
    },
    "bit": "بت واحد",
    "bitHint": "اتركه فارغًا لقراءة الرقم كاملًا. 0 هو أدنى بت.",
    "scale": "الضرب في",
    "offset": "ثم إضافة",
    "unitIdHint": "فقط إن كانت النقطة على وحدة غير وحدة المصدر ({{unitId}}).",
    "preview": "القيمة الآن",
    "previewHint": "اختر ترتيب البايتات الذي يعرض القيمة الصحيحة.",
    "readAgain": "إعادة القراءة",
    "orders": {
      "ABCD": "الأعلى أولًا",
      "CDAB": "الكلمات معكوسة",
      "BADC": "البايتات معكوسة",
      "DCBA": "الأدنى أولًا"
    },
    "errors": {
      "node_id_invalid": "هذا ليس عنوانًا صالحًا لهذا المصدر. قارنه بالمثال.",
      "node_id_taken": "توجد نقطة أخرى تقرأ هذا العنوان.",
      "data_type_conflict": "توجد نقطة بنوع قيمة آخر تقرأ هذا العنوان.",
      "sparkplug_unsupported": "Sparkplug B غير مدعوم. انشر القيمة نصًا عاديًا أو JSON في موضوع آخر.",
      "topic_invalid": "أدخل موضوعًا واحدًا دون + أو #.",
      "reference_invalid": "أدخل خمسة أو ستة أرقام مثل 40001، أو انتقل إلى «عنوان».",
      "address_invalid": "أدخل عنوانًا من 0 إلى 65535.",
      "bit_invalid": "أدخل بتًا موجودًا في هذا النوع، بدءًا من 0.",
      "scale_invalid": "أدخل رقمًا غير 0.",
      "unit_id_invalid": "أدخل معرّف وحدة من 0 إلى 255."
    }
  }
};
