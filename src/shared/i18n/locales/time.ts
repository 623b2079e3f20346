import { defineMessages } from '../model/defineMessages';

export const timeMessages = defineMessages({
  en: {
    earlyMorning: '{{time}} am',
    morning: '{{time}} am',
    afternoon: '{{time}} pm',
    evening: '{{time}} pm',
    night: '{{time}} pm',
  },
  mr: {
    earlyMorning: 'रा. {{time}}',
    morning: 'स. {{time}}',
    afternoon: 'दु. {{time}}',
    evening: 'सायं. {{time}}',
    night: 'रा. {{time}}',
  },
  hi: {
    earlyMorning: 'रात {{time}}',
    morning: 'सुबह {{time}}',
    afternoon: 'दोपहर {{time}}',
    evening: 'शाम {{time}}',
    night: 'रात {{time}}',
  },
});
