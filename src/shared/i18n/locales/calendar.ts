import type { Language } from '../model/language';

interface CalendarNames {
  months: string[];
  shortMonths: string[];
  /** Sunday first, as `Date.getUTCDay` counts. */
  weekdays: string[];
}

export const calendarNames: Record<Language, CalendarNames> = {
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' '
      ),
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  },
  mr: {
    months: 'जानेवारी फेब्रुवारी मार्च एप्रिल मे जून जुलै ऑगस्ट सप्टेंबर ऑक्टोबर नोव्हेंबर डिसेंबर'.split(' '),
    shortMonths: 'जाने फेब्रु मार्च एप्रि मे जून जुलै ऑग सप्टें ऑक्टो नोव्हें डिसें'.split(' '),
    weekdays: 'रविवार सोमवार मंगळवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  },
  hi: {
    months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
    shortMonths: 'जन फ़र मार्च अप्रै मई जून जुला अग सित अक्टू नव दिस'.split(' '),
    weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  },
};
