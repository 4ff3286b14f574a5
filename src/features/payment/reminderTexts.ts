import type { DocumentLanguage } from '@/domain/language';

type FormatRequest = (invoice: { number: string; balance: string; dueDate: string }) => string;

interface ReminderText {
  formatSubject: (number: string) => string;
  formatGreeting: (clientName: string) => string;
  formatUpcoming: FormatRequest;
  formatOverdue: FormatRequest;
  alreadyPaid: string;
  closing: string;
}

/** Every language but English is model-translated. */
export const REMINDER_TEXTS: Record<DocumentLanguage, ReminderText> = {
  en: {
    formatSubject: (number) => `Payment reminder: invoice ${number}`,
    formatGreeting: (clientName) => `Hello ${clientName},`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `This is a friendly reminder that invoice ${number} is due on ${dueDate}. The balance is ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `This is a friendly reminder that invoice ${number} was due on ${dueDate}. The balance is ${balance}.`,
    alreadyPaid: 'If you have already paid, please ignore this message.',
    closing: 'Thank you,',
  },
  de: {
    formatSubject: (number) => `Zahlungserinnerung: Rechnung ${number}`,
    formatGreeting: (clientName) => `Guten Tag ${clientName},`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `wir möchten Sie freundlich daran erinnern, dass die Rechnung ${number} am ${dueDate} fällig ist. Der offene Betrag ist ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `wir möchten Sie freundlich daran erinnern, dass die Rechnung ${number} am ${dueDate} fällig war. Der offene Betrag ist ${balance}.`,
    alreadyPaid:
      'Falls Sie bereits gezahlt haben, betrachten Sie diese Nachricht bitte als erledigt.',
    closing: 'Mit freundlichen Grüßen',
  },
  fr: {
    formatSubject: (number) => `Rappel de paiement : facture ${number}`,
    formatGreeting: (clientName) => `Bonjour ${clientName},`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `Nous nous permettons de vous rappeler que la facture ${number} arrive à échéance le ${dueDate}. Le solde à régler est de ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `Nous nous permettons de vous rappeler que la facture ${number} est arrivée à échéance le ${dueDate}. Le solde à régler est de ${balance}.`,
    alreadyPaid: 'Si vous avez déjà réglé, merci de ne pas tenir compte de ce message.',
    closing: 'Cordialement,',
  },
  es: {
    formatSubject: (number) => `Recordatorio de pago: factura ${number}`,
    formatGreeting: (clientName) => `Hola, ${clientName}:`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `Le recordamos que la factura ${number} vence el ${dueDate}. El importe pendiente es de ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `Le recordamos que la factura ${number} venció el ${dueDate}. El importe pendiente es de ${balance}.`,
    alreadyPaid: 'Si ya ha realizado el pago, por favor ignore este mensaje.',
    closing: 'Muchas gracias,',
  },
  pt: {
    formatSubject: (number) => `Lembrete de pagamento: fatura ${number}`,
    formatGreeting: (clientName) => `Olá, ${clientName},`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `Gostaríamos de lembrar que a fatura ${number} vence em ${dueDate}. O valor em aberto é de ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `Gostaríamos de lembrar que a fatura ${number} venceu em ${dueDate}. O valor em aberto é de ${balance}.`,
    alreadyPaid: 'Se já efetuou o pagamento, por favor ignore esta mensagem.',
    closing: 'Atenciosamente,',
  },
  it: {
    formatSubject: (number) => `Promemoria di pagamento: fattura ${number}`,
    formatGreeting: (clientName) => `Gentile ${clientName},`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `Le ricordiamo cortesemente che la fattura ${number} scade in data ${dueDate}. Il saldo da pagare è di ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `Le ricordiamo cortesemente che la fattura ${number} è scaduta in data ${dueDate}. Il saldo da pagare è di ${balance}.`,
    alreadyPaid: 'Se ha già provveduto al pagamento, La preghiamo di ignorare questo messaggio.',
    closing: 'Cordiali saluti,',
  },
  nl: {
    formatSubject: (number) => `Betalingsherinnering: factuur ${number}`,
    formatGreeting: (clientName) => `Beste ${clientName},`,
    formatUpcoming: ({ number, balance, dueDate }) =>
      `Graag herinneren wij u eraan dat factuur ${number} op ${dueDate} vervalt. Het openstaande bedrag is ${balance}.`,
    formatOverdue: ({ number, balance, dueDate }) =>
      `Graag herinneren wij u eraan dat factuur ${number} op ${dueDate} is vervallen. Het openstaande bedrag is ${balance}.`,
    alreadyPaid: 'Hebt u al betaald, dan kunt u dit bericht negeren.',
    closing: 'Met vriendelijke groet,',
  },
};
