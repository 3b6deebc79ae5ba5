import type { Article } from '@/components/ui/account/ArticleList';
import type { Role } from '@/domain/model/user';

export const HELP_ARTICLES: Record<Role, Article[]> = {
  customer: [
    {
      title: 'Do I need to be at my car?',
      body: 'No. Tell us the level and bay, leave the fuel flap unlocked, and get on with your day. We never need your keys.',
    },
    {
      title: 'How is the price worked out?',
      body: 'We average up to 8 service stations within 5 km of your car park and never charge more. If the price has dropped by the time we deliver, you pay the lower one.',
    },
    {
      title: 'Why is there a hold on my card?',
      body: 'We hold the estimated total when you order. After the fill we charge for the litres pumped, and your bank releases the rest.',
    },
    {
      title: 'What if I park somewhere else?',
      body: 'You can change the level, bay and notes on the order until your driver arrives. For a different car park, cancel and order again.',
    },
    {
      title: 'Can I cancel?',
      body: 'Yes, free of charge, until a driver is assigned. After that, contact us and we’ll cancel it for you.',
    },
    {
      title: 'What if you can’t find or reach my car?',
      body: 'You pay nothing. We release the hold and return any fee credit.',
    },
    {
      title: 'Something wasn’t right with a fill',
      body: 'Open the order and choose Report a problem. It goes straight to our team.',
    },
  ],
  driver: [
    {
      title: 'What if I have no signal?',
      body: 'Keep working. Each action is saved on your phone with its time, and is sent when the signal returns. Open your jobs above ground first, so they’re saved too.',
    },
    {
      title: 'I can’t find or reach the car',
      body: 'Call the customer from the job. If that doesn’t help, choose Car not found or No access. They aren’t charged.',
    },
    { title: 'The camera won’t work', body: 'Complete the job without a photo. It’s flagged for review.' },
    {
      title: 'I typed the wrong litres',
      body: 'Tell an admin the plate and the right figure. They can correct the charge.',
    },
  ],
  admin: [
    {
      title: 'What needs me today?',
      body: 'Attention lists everything that’s waiting on a person, each with its fix.',
    },
    {
      title: 'How do I open a city?',
      body: 'Follow the checklist in Setup: a service area, its car parks, list prices and a driver.',
    },
    {
      title: 'Why is a price unavailable?',
      body: 'A grade needs a list price, and at least 3 stations within 5 km of the car park with prices from the last 24 hours. Check both in Setup.',
    },
  ],
};
