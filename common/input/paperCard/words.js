// The words by which a line of a card gives itself away, in English and Chinese.
const anyOf = (words) => words.trim().split(/\s+/).join('|').replaceAll('_', ' ?');

/** Latin words stand by themselves, and Chinese ones anywhere. */
const naming = (latin, chinese) => new RegExp(`(?<![a-z])(?:${anyOf(latin)})(?![a-z])|${anyOf(chinese)}`, 'i');

/** What a label announces. Longer ones come first. */
export const LABELS = {
  fax: anyOf('facsimile telefax faks fax f 传_真 傳_真'),
  handle: anyOf(
    'we_chat(?:_id)? weixin wx whats_app skype(?:_id)? line(?:_id)? telegram kakao(?:talk)? zalo viber qq 微信号? 微信號',
  ),
  phone:
    anyOf(`telephone tel mobile mob cell(?:phone)? phone direct(?:_line)? h/p (?:free|toll_free)(?:phone)? te1 office hotline handy ph mp hp t m p d o c
    (?:联系|聯繫|移动|行動|办公)?(?:电话|電話) 手机号?码? 手機 座机 热线 直线 总机`),
  email: anyOf('e-?mail mail e (?:电子)?邮箱 电邮 電郵 郵箱 邮件'),
  website: anyOf('website web url site w 网址 網址 网站 官网'),
  name: anyOf('name contact(?:_person)? attn 姓名 联系人 聯絡人'),
  company: anyOf('company 公司(?:名称)? 单位'),
  role: anyOf('title position 职位 职务 職稱'),
  other: anyOf(
    'address addr add a vat(?:_id)? p\\.iva tax_(?:code|id|no) uen nip gst(?:in)? iban account 账号 帐号 税号 統一編號 factory showroom booth zip note products? (?:公司|工厂)?地址 厂址 邮编 展位号? 主营',
  ),
};

export const LEGAL_FORM = naming(
  `co\\.?,?_ltd ltd limited inc incorporated llc llp plc corp corporation company co\\. gmbh ag kg s\\.a s\\.?r\\.?l s\\.p\\.a s\\.l b\\.?v a/s
   pte pvt pty sdn bhd jsc fze fzco lda ltda sarl sas oy ab a\\.ş şti &_sons`,
  '公司 集团 集團 株式会社 商行 [厂廠]$ 经营部 工作室',
);

export const TRADE = naming(
  `group factory industr(?:y|ies|ial) trading enterprises? international imports? exports? technolog(?:y|ies) tech manufacturing
   holdings? works mills? studio solutions systems supply supplies products electronics? electric(?:al)? lighting textiles? furniture
   ceramics? plastics? hardware packaging machinery tools toys foods? home(?:ware)? crafts? logistics sourcing partners brands`,
  '科技 实业 實業 贸易 貿易 电器 照明 灯饰 家具 五金 纺织 包装 机械 电子',
);

export const ROLE = naming(
  `manager mgr director president ceo coo cto cfo vp gm md founder owner proprietor partner chair(?:man|woman) chief head officer
   executive engineer sales(?:man|person)? representative rep specialist supervisor consultant coordinator assistant associate lead(?:er)?
   buyer merchandiser designer agent advisor analyst marketing purchasing procurement dept department development`,
  '经理 經理 总监 總監 总裁 總裁 董事 主管 主任 工程师 工程師 业务 業務 销售 銷售 专员 專員 助理 顾问 顧問 厂长 廠長 部长 课长 代表 创始人 合伙人 负责人 跟单 设计师 副总 [贸场购]部',
);

export const ADDRESS = naming(
  `road rd street st avenue ave blvd lane drive floor fl building bldg suite room rm unit block district zone park town province
   city tower plaza p\\.?o\\.?_box no\\._\\d+ \\p{L}*stra(?:ß|ss)e`,
  '[省市区區镇鎮].*[路街号號楼樓园園村] [路街道]\\d+ \\d+[号號楼樓室]',
);

/** How a mail ends, and what a card says of itself. */
export const FILLER =
  /^(?:(?:with )?(?:best|kind|warm(?:est)?)(?: regards| wishes)?|b\.?r(?:gds)?|regards|(?:many )?thank(?:s| you).{0,20}|(?:yours )?(?:sincerely|faithfully|truly)(?: yours)?|cheers|sent from .*|发自我的.*|direct|mobile|office|please consider the environment.*|此致|敬礼|祝好|顺[祝颂]商祺|谢谢)[,.! ]*$/i;

/** What stands around a name and is not part of it. */
export const HONORIFIC =
  /^(?:mr|mrs|ms|miss|dr|eng|ir|ing|chief|prof|dott(?:\.ssa)?)\.? (?=\p{L})|\s?\((?:mrs?|ms|miss|s?he\/\w+|they\/them)\.?\)$| ?(?:先生|女士|小姐)$/iu;
export const LETTERS_AFTER_A_NAME = /, (?:[A-Z]{2,5}|Ph\.?D\.?)$/;
export const DEPARTMENT = /(?<=公司|[厂廠]) ?\p{Script=Han}{2,6}部$/u;

/** The family names that most Chinese people have. */
export const FAMILY_NAME =
  /^[王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马馬朱胡郭何林高罗羅郑鄭梁谢謝宋唐许許韩韓冯馮邓鄧曹彭曾肖萧田董袁潘于蒋蔣蔡余杜叶葉程苏蘇魏吕呂丁任沈姚卢盧姜崔钟鍾谭譚陆陸汪范金石廖贾夏韦付傅方白邹孟熊秦邱江尹薛闫段雷侯龙史陶黎贺顾毛郝龚邵万钱严覃武戴莫孔向汤洪赖賴温欧歐麦区冼伍施庄莊]/;

export const FREE_MAIL = /^(?:gmail|yahoo|hotmail|outlook|live|icloud|qq|163|126|foxmail|sina|aliyun|naver|gmx|vip)\./;
