export { ReminderButton } from './ui/ReminderButton';
export { ReminderStatus } from './ui/ReminderStatus';
export { useReminderDates } from './ui/useReminderDates';
export { useSendReminder } from './ui/useSendReminder';
