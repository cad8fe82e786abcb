import type { DemoDates } from '../dates';
import type { DemoMessage } from './demo-message';

export function createInternationalWorkMessages({ getDate }: DemoDates): DemoMessage[] {
  return [
    {
      from: 'Jürgen Weißmüller <j.weissmueller@ofenbau.example>',
      subject: 'Ersatzheizelemente: Auftragsbestätigung und Lieferterminänderung',
      date: getDate(-2, '13:26'),
      unread: true,
      text: 'Guten Tag,\n\nvielen Dank für Ihre Bestellung. Die Heizelemente für Ihren Kammerofen sind leider erst in zwei Wochen lieferbar. Bitte bestätigen Sie den neuen Termin und schicken Sie uns ein Foto des Typenschilds.\n\nMit freundlichen Grüßen\nJürgen Weißmüller',
    },
    {
      from: '佐藤 美咲 <misaki@utsuwa.example>',
      subject: '秋の展示会へのご出品について',
      date: getDate(-5, '02:40'),
      text: 'ロビン様\n\nはじめまして。京都で器の店を営んでおります、佐藤と申します。\n\n今年の秋に海外の作り手を紹介する展示会を予定しており、ぜひ青磁の花器を二十点ほどご出品いただけないかと考えております。価格表をお送りいただけますと幸いです。\n\nどうぞよろしくお願いいたします。\n佐藤 美咲',
    },
    {
      from: 'Élodie Marchand <elodie@maisonargile.example>',
      subject: 'Commande pour notre boutique de Lyon',
      date: getDate(-9, '10:08'),
      text: 'Bonjour,\n\nNous avons découvert vos pièces au salon et aimerions les proposer à nos clients. Pourriez-vous nous indiquer votre minimum de commande et les frais de port pour la France ?\n\nBien cordialement,\nÉlodie Marchand',
    },
    {
      from: 'ليلى منصور <layla@daralfakhar.example>',
      subject: 'استفسار عن فناجين القهوة',
      date: getDate(-18, '07:15'),
      text: 'مرحباً،\n\nنودّ طلب مئة فنجان قهوة لمقهانا الجديد في عمّان. هل يمكنكم إرسال الأسعار ومدة الشحن؟\n\nمع الشكر،\nليلى منصور',
    },
  ];
}

export function createInternationalHomeMessages({ getDate }: DemoDates): DemoMessage[] {
  return [
    {
      from: 'Inés Carreño <ines@correo.example>',
      subject: '¿Vienes a Valencia en primavera? 🍊',
      date: getDate(-3, '21:37'),
      text: '¡Hola, Robin!\n\nPor fin hemos terminado la mudanza y ya tenemos cuarto de invitados. Dime qué fechas te vienen bien y pido unos días libres. Así practicas el español, que falta te hace.\n\nUn abrazo,\nInés',
    },
    {
      from: 'Casa do Miradouro <reservas@miradouro.example>',
      subject: 'Obrigado pela sua estadia',
      date: getDate(-40, '11:25'),
      text: 'Olá, Robin,\n\nFoi um prazer receber a sua visita. Encontrámos um cachecol azul no quarto. Se for seu, envie-nos a morada e mandamo-lo pelo correio.\n\nAté breve,\nConceição',
    },
  ];
}
