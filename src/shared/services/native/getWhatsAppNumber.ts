/** WhatsApp takes an E.164 number without its plus sign. */
export function getWhatsAppNumber(phone: string): string {
  return phone.replace(/\D/g, '');
}
