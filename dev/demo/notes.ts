import type { SourceContent } from "@/lib/sources/types"

import type { DemoMediaFile } from "./media"

type DemoSource = Pick<SourceContent, "name" | "kind"> & { author?: string }

export const DEMO_SOURCES = {
  jami: { name: "جامع العلوم والحكم", kind: "book", author: "ابن رجب الحنبلي" },
  talim: { name: "تعليم المتعلم", kind: "book", author: "برهان الدين الزرنوجي" },
  umdah: { name: "شرح عمدة الفقه", kind: "lesson" },
  alfiyyah: { name: "ألفية ابن مالك", kind: "book", author: "ابن مالك" },
  shafii: { name: "ديوان الشافعي", kind: "book", author: "محمد بن إدريس الشافعي" },
  muqaddimah: { name: "المقدمة", kind: "book", author: "ابن خلدون" },
  learning: { name: "كيف نتعلم", kind: "clip" },
  bacon: { name: "Of Studies", kind: "article", author: "Francis Bacon" },
  statistics: { name: "Statistics for Readers", kind: "lecture" },
} satisfies Record<string, DemoSource>

export interface DemoNote {
  ageInDays: number
  title?: string
  body: string
  scienceIds?: string[]
  source?: keyof typeof DEMO_SOURCES
  speaker?: string
  chapter?: string
  pageReference?: string
  series?: string
  mediaFile?: DemoMediaFile
}

const PURITY_LESSON = {
  source: "umdah",
  scienceIds: ["fiqh.worship"],
  series: "أحكام الطهارة",
} satisfies Partial<DemoNote>
const STUDY_SERIES = "طريق طالب العلم"

// prettier-ignore
export const DEMO_NOTES: DemoNote[] = [
  { ageInDays: 0, title: "النية أصل العمل", source: "jami", speaker: "ابن رجب", chapter: "الإخلاص", pageReference: "١ / ٥٩", scienceIds: ["hadith.commentary", "conduct.purification"],
    body: "إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ، وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى. وهو أحد الأحاديث التي عليها مدار الدين.\n\nوالنية في كلام العلماء بمعنيين: تمييز العبادات بعضها من بعض، وتمييز المقصود بالعمل." },
  { ageInDays: 0.02, title: "أقسام المياه", source: "umdah", scienceIds: ["fiqh.worship"], chapter: "الطهارة", mediaFile: "lesson.aac",
    body: "" },
  { ageInDays: 0.04, title: "من كتب شيئًا قرّ", source: "talim", chapter: "الاستفادة", pageReference: "١١٩", scienceIds: ["scholarship.etiquette"], mediaFile: "book-page.jpg",
    body: "طريق الاستفادة أن يكون مع الطالب في كل وقت محبرة، حتى يكتب ما يسمع من الفوائد." },
  { ageInDays: 1, title: "التكرار المتباعد", source: "learning", scienceIds: ["psychology.cognitive"], series: STUDY_SERIES,
    body: "المراجعة على فترات متباعدة أثبت للمحفوظ من تكراره في جلسة واحدة.\nSpaced repetition beats cramming.\nللمزيد: https://ar.wikipedia.org/wiki/تكرار_متباعد" },
  { ageInDays: 2, title: "قيد العلم", source: "shafii", speaker: "الشافعي", scienceIds: ["literature.poetry", "scholarship.etiquette"], series: STUDY_SERIES,
    body: "العِلْمُ صَيْدٌ وَالكِتَابَةُ قَيْدُهُ\nقَيِّدْ صُيُودَكَ بِالحِبَالِ الوَاثِقَهْ" },
  { ageInDays: 3, title: "Three ways to read", source: "bacon", speaker: "Francis Bacon", scienceIds: ["scholarship.reading"],
    body: "Some books are to be tasted, others to be swallowed, and some few to be chewed and digested." },
  { ageInDays: 4, title: "نواقض الوضوء", ...PURITY_LESSON, chapter: "الوضوء",
    body: "منها الخارج من السبيلين، وزوال العقل، وأكل لحم الإبل. ومن تيقّن الطهارة وشكّ في الحدث بنى على اليقين." },
  { ageInDays: 5, title: "فروض الوضوء", ...PURITY_LESSON, chapter: "الوضوء",
    body: "ستة: غسل الوجه، وغسل اليدين إلى المرفقين، ومسح الرأس، وغسل الرجلين إلى الكعبين، والترتيب، والموالاة." },
  { ageInDays: 6, body: "راجِع الفرق بين الشرط والركن قبل درس الخميس." },
  { ageInDays: 6, title: "أقسام الكلمة", source: "alfiyyah", chapter: "الكلام وما يتألف منه", scienceIds: ["arabic.syntax"], mediaFile: "whiteboard.jpg",
    body: "من سبورة الدرس: لكل قسم علامة تميّزه." },
  { ageInDays: 7, title: "أشرح لنفسي بعد كل باب", scienceIds: ["psychology.cognitive"], mediaFile: "idea.aac",
    body: "خاطرة في طريق العودة من الدرس." },
  { ageInDays: 8, title: "العبرة بالخاتمة", source: "jami", speaker: "ابن رجب", chapter: "القدر", pageReference: "١ / ١٥٣", scienceIds: ["hadith.commentary", "conduct.heart-softeners"],
    body: "وَإِنَّمَا الأَعْمَالُ بِالخَوَاتِيمِ، فلا يغترّ عامل بعمله." },
  { ageInDays: 9, title: "الآنية", ...PURITY_LESSON, chapter: "الطهارة",
    body: "كل إناء طاهر يباح اتخاذه واستعماله، إلا آنية الذهب والفضة." },
  { ageInDays: 11, title: "تعريف الكلام", source: "alfiyyah", speaker: "ابن مالك", chapter: "الكلام وما يتألف منه", pageReference: "٩", scienceIds: ["arabic.syntax"],
    body: "كَلَامُنَا لَفْظٌ مُفِيدٌ كَاسْتَقِمْ\nوَاسْمٌ وَفِعْلٌ ثُمَّ حَرْفٌ الكَلِمْ" },
  { ageInDays: 12, title: "Correlation is not cause", source: "statistics", chapter: "Confounding", scienceIds: ["mathematics.statistics"],
    body: "Before trusting a link between two things, ask what third thing could be driving both. Ice cream sales and drownings rise together because of summer." },
  { ageInDays: 14, title: "معنى الطهارة", ...PURITY_LESSON, chapter: "الطهارة",
    body: "الطهارة في اللغة النظافة، وفي الاصطلاح ارتفاع الحدث وما في معناه وزوال الخبث." },
  { ageInDays: 16, title: "ترك ما لا يعني", source: "jami", chapter: "الأدب", pageReference: "١ / ٢٨٧", scienceIds: ["hadith.commentary", "conduct.morals"],
    body: "«مِنْ حُسْنِ إِسْلَامِ المَرْءِ تَرْكُهُ مَا لَا يَعْنِيهِ». وهذا الحديث أصل عظيم من أصول الأدب." },
  { ageInDays: 18, title: "شروط العلم الستة", source: "talim", chapter: "اختيار العلم والأستاذ", pageReference: "٤٨", scienceIds: ["scholarship.etiquette"], series: STUDY_SERIES,
    body: "ذكاء، وحرص، واصطبار، وبُلغة، وإرشاد أستاذ، وطول زمان." },
  { ageInDays: 20, title: "التدرج في التعليم", source: "muqaddimah", speaker: "ابن خلدون", chapter: "وجه الصواب في تعليم العلوم", scienceIds: ["education.teaching"], series: STUDY_SERIES,
    body: "اعلم أن تلقين العلوم للمتعلمين إنما يكون مفيدًا إذا كان على التدريج، شيئًا فشيئًا وقليلًا قليلًا." },
  { ageInDays: 22, title: "اليقين لا يزول بالشك", scienceIds: ["fiqh.maxims"],
    body: "إحدى القواعد الخمس الكبرى، ومن فروعها: الأصل بقاء ما كان على ما كان، والأصل براءة الذمة." },
  { ageInDays: 25, title: "What each habit gives", source: "bacon", speaker: "Francis Bacon", scienceIds: ["scholarship.reading"],
    body: "Reading maketh a full man; conference a ready man; and writing an exact man." },
  { ageInDays: 27, title: "علامات الاسم", source: "alfiyyah", speaker: "ابن مالك", chapter: "الكلام وما يتألف منه", pageReference: "١٠", scienceIds: ["arabic.syntax"],
    body: "بِالجَرِّ وَالتَّنْوِينِ وَالنِّدَا وَأَلْ\nوَمُسْنَدٍ لِلِاسْمِ تَمْيِيزٌ حَصَلْ" },
  { ageInDays: 30, title: "حدّ الحديث الصحيح", scienceIds: ["hadith.terminology"],
    body: "ما اتصل سنده بنقل العدل الضابط عن مثله إلى منتهاه، من غير شذوذ ولا علة." },
  { ageInDays: 33, title: "حقيقة التاريخ", source: "muqaddimah", speaker: "ابن خلدون", chapter: "فضل علم التاريخ", scienceIds: ["history.civilisations", "social-sciences.sociology"],
    body: "هو في ظاهره لا يزيد على إخبار عن الأيام والدول، وفي باطنه نظر وتحقيق، وتعليل للكائنات ومبادئها دقيق." },
  { ageInDays: 36, title: "Median or mean?", source: "statistics", chapter: "Averages", scienceIds: ["mathematics.statistics"],
    body: "Use the median when a few extreme values would drag the mean, as with incomes and house prices." },
  { ageInDays: 40, title: "دع ما يريبك", source: "jami", chapter: "الورع", pageReference: "١ / ٢٧٨", scienceIds: ["hadith.commentary", "conduct.purification"],
    body: "«دَعْ مَا يَرِيبُكَ إِلَى مَا لَا يَرِيبُكَ». ومعناه يرجع إلى الوقوف عند الشبهات واتقائها." },
  { ageInDays: 44, title: "الاستعارة", scienceIds: ["arabic.rhetoric"],
    body: "تشبيه حُذف أحد طرفيه، فإن صُرِّح بالمشبه به فهي تصريحية، وإن دُلَّ عليه بشيء من لوازمه فهي مكنية." },
  { ageInDays: 48, title: "الاسترجاع قبل المراجعة", source: "learning", scienceIds: ["psychology.cognitive"],
    body: "أغلق الكتاب وحاول أن تستحضر ما قرأت، فمحاولة التذكر نفسها تثبّت المعلومة أكثر من إعادة القراءة." },
  { ageInDays: 53, title: "الصبر على التعلم", source: "shafii", speaker: "الشافعي", scienceIds: ["literature.poetry"],
    body: "وَمَنْ لَمْ يَذُقْ مُرَّ التَّعَلُّمِ سَاعَةً\nتَجَرَّعَ ذُلَّ الجَهْلِ طُولَ حَيَاتِهِ" },
  { ageInDays: 60, body: "Idea: end every reading session by writing one sentence that I could teach to someone else.", scienceIds: ["life-skills.habits"] },
  { ageInDays: 66, title: "الأمر يقتضي الوجوب", scienceIds: ["fiqh.principles"],
    body: "صيغة الأمر المجردة عن القرائن تدل على الوجوب عند الجمهور، ولا تُصرف إلى الندب إلا بدليل." },
  { ageInDays: 72, title: "طلب الزيادة من العلم", scienceIds: ["quran.reflection"],
    body: "﴿وَقُلْ رَبِّ زِدْنِي عِلْمًا﴾ [طه: ١١٤]. لم يؤمر النبي ﷺ بطلب الازدياد من شيء إلا من العلم." },
]
