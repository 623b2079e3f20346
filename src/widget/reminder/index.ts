export { ReminderButton } from './ui/ReminderButton';
export { ReminderStatus } from './ui/ReminderStatus';
export { useReminderDates, useSendReminder } from './ui/useReminders';
