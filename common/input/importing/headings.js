// The headings that address books, card scanners and show organisers write, in English, German and Chinese.
import { fold } from '../../text.js';

/** Without case, accents, spaces or punctuation: "E-Mail 2: Adresse" is `email2adresse`. */
export const headingKey = (heading) => fold(heading).replace(/[^\p{L}\p{N}]/gu, '');

const WHOSE =
  '(?:business|work|office|home|company|contact|primary|main|other|direct|personal|car|assistants|weiteres|haupt|auto|firmen|商务|住宅|其他|单位|公司|办公室?|工作|家庭|主要|车载|联系人?|助理的)*';
const WHERE = '(?:geschaftlich|privat|firma|assistent|buro|mobil|work|home|office|business|mobile|other|others|工作|家庭|其他)?';
const NUMBER = '(?:number|numbers|no|nr|nummer|号码?)?';

// The first match counts.
const PATTERNS = {
  skip: '(?:email|phone|address|website|im|organization|relation|event|customfield|电子邮件)\\d*(?:label|type?|displayname|angezeigtername|类型|显示名称?)|photo|fileas|initials|initialen|缩写',
  firstName: '(?:contact)?(?:first|given|fore)name|first|vorname|名字?',
  middleName: '(?:middle|additional)name|weiterevornamen|中间名',
  lastName: '(?:contact)?(?:last|family|sur)name|last|(?:nach|familien)name|姓氏?',
  name: '(?:full|display|contact|person)?name|contact(?:person)?|person|ansprechpartner(?:in)?|kontakt(?:person)?|vollstandigername|姓名|联系人(?:姓名)?|聯絡人|名称',
  company:
    '(?:company|organi[sz]ation|org|exhibitor|supplier|vendor|firm|employer|exhibitingcompany)s?\\d*(?:name)?|(?:business|account)name|nameof(?:the)?(?:company|exhibitor)|firma|firmenname|unternehmen(?:sname)?|aussteller(?:name)?|lieferant|(?:公司|单位|企业|参展商|展商|参展企业|参展单位|供应商)(?:名称?|名稱)?\\d*',
  role: 'role|(?:job|organization\\d*)?title\\d*|position|designation|function|funktion|titel|职务\\d*|职位\\d*|職位|职称',
  emails: `${WHOSE}(?:e?mails?|电子邮件|电子邮箱|邮箱|邮件|電子郵件|電郵)\\d*(?:address|addresses|adresse|value|id|地址)?${WHERE}\\d*`,
  phones: `${WHOSE}(?:(?:mobile?|cell|tele)?(?:phones?|telefon)|tel|mobile?|mob|cell|handy|rufnummer|(?:移动|固定|无绳)?电话|電話|手机|手機|座机)${NUMBER}${WHERE}\\d*(?:value)?|contact(?:number|no)`,
  handle:
    '(?:wechat|weixin|whatsapp|skype|qq|telegram|微信)(?:id|号)?\\d*|lineid|handle|im\\d*(?:address|value)?|instantmessaging\\d*|即时通讯\\d*',
  website: `${WHOSE}(?:web(?:site|page|seite|address|adresse)?|homepage|url|www|internet(?:adresse)?|网址|网站|网页|官网|主页|網站)\\d*(?:value|url)?`,
  country: 'country(?:region|code|name|oforigin)?|land(?:region)?|herkunftsland|国家(?:地区)?|国别|國家',
  hall: `(?:halle?n?|halls|pavil+i?on|展馆|展厅|馆)${NUMBER}`,
  booth: `(?:halle?(?:and|und)?)?(?:booths?|stands?|stall|展位|摊位|展台|攤位)(?:${NUMBER}|编号|location)`,
  tags: 'tags?|labels|categories|groups?|groupmembership|kategorien|gruppen?|标签|类别|分组',
  notes:
    'notes?\\d*|comments?|remarks?|memo|description|notiz(?:en)?|bemerkung(?:en)?|anmerkung(?:en)?|kommentar|beschreibung|备注\\d*|附注|備註|简介',
};
const MATCHERS = Object.entries(PATTERNS).map(([meaning, pattern]) => [meaning, new RegExp(`^(?:${pattern})$`)]);
const LONGEST_HEADING = 80;

/** What a heading usually means, or undefined. One in two languages, or with a remark in brackets, goes by its parts. */
export function usualMeaning(heading) {
  if (heading.length > LONGEST_HEADING) return undefined;
  const spellings = [heading, heading.replace(/[(（[].*/, ''), heading.replace(/[\0-\x7f]/g, ''), ...heading.split(/[/|]/)];
  const keys = [...spellings, heading.replace(/[\u4e00-\u9fff]/g, '')].map(headingKey);
  for (const key of keys) {
    const match = key && MATCHERS.find(([, pattern]) => pattern.test(key));
    if (match) return match[0];
  }
}

// "4号馆" and "Hall 4" are values.
export const isHeading = (cell) => !/^\s*\d/.test(cell) && ![undefined, 'skip'].includes(usualMeaning(cell));

export const looksLikeEmail = (cell) => cell.length < 300 && /[^\s@]@[^\s@.]+\.\w/.test(cell);
export const looksLikePhone = (cell) =>
  /^'?[+(]*\d[\d\s()./-]{6,25}$/.test(cell) && !/^\d{1,4}[./-]\d\d?[./-]\d{1,4}$/.test(cell);
export const looksLikeWebsite = (cell) => /^(https?:\/\/|www\.)\S+$/i.test(cell);

/** A row with one of these is data, whatever else it says. */
export const looksLikeDetail = (cell) => looksLikeEmail(cell) || looksLikePhone(cell) || looksLikeWebsite(cell);
