import type { Article } from '@/components/ui/account/ArticleList';

export const TERMS_ARTICLES: Article[] = [
  {
    title: 'The service',
    body: 'We deliver premium fuel to cars in approved secure and workplace car parks, in the two-hour window you choose. You must be entitled to have the car refuelled and to park it there.',
  },
  {
    title: 'Your part',
    body: 'Give us the right plate, fuel grade and parking spot, and leave the fuel flap unlocked. We pump the grade that you order.',
  },
  {
    title: 'Prices',
    body: 'Your price per litre is never above the average of up to 8 service stations within 5 km of the car park. You pay the lower of the price quoted and the price at delivery, plus the service fee shown when you order. Prices include GST.',
  },
  {
    title: 'Payment',
    body: 'We hold the estimated total on your card when you order, and charge for the litres delivered. If that is more than the hold, we charge the rest separately. If a payment fails, you can’t order again until it is paid.',
  },
  {
    title: 'Fee credits',
    body: 'One credit covers the service fee for one order. It is used when you order, and returned if the order is cancelled or fails. If a bundle is refunded, we take back its unused credits.',
  },
  {
    title: 'Cancellations',
    body: 'You can cancel free of charge until a driver is assigned. If we cancel, or can’t find or reach your car, you pay nothing. If we reach it and it takes no fuel, you pay only the service fee.',
  },
  {
    title: 'Your rights',
    body: 'Nothing in these terms limits your rights under the Australian Consumer Law.',
  },
];

export const PRIVACY_ARTICLES: Article[] = [
  {
    title: 'What we collect',
    body: 'Your name, email and mobile number; your cars and where you park them; your orders; any workplace you register; and a photo of the fuel cap area after each fill.',
  },
  {
    title: 'Your location',
    body: 'Sharing it is optional. We use it only while the app is open, to check that we deliver near you and to list the nearest car parks. We don’t keep it.',
  },
  {
    title: 'Your cards',
    body: 'Card numbers go straight to our payment provider. We keep only the brand, the last four digits and the expiry date.',
  },
  {
    title: 'Who sees your details',
    body: 'Your driver sees your car, its spot and your notes, and your mobile number while the job is open. Our operations team sees your account and orders to support you. We use Google’s Firebase and Maps to run the app. We don’t sell your details.',
  },
  {
    title: 'How long we keep them',
    body: 'Delivery photos are deleted after 90 days. Deleting your account in Profile removes your sign-in, profile, cars, cards and photos. Tax invoices stay, as the law requires, without your name, contact details or plate.',
  },
  {
    title: 'Questions and complaints',
    body: 'Contact us to see or correct what we hold about you. If we can’t resolve a complaint, you can take it to the Office of the Australian Information Commissioner.',
  },
];
