export type Step =
  | { click: string | RegExp; role?: 'checkbox' | 'radio' }
  | { fill: string; text: string }
  | { csvToImport: string }
  | { codeRecipient: string };

export interface ScreenCase {
  name: string;
  /** Its ids are those of the seed. */
  path: string;
  /** Opens a sheet or provokes form errors. Needs the seeded data and a working backend. */
  steps?: Step[];
  /** Runs the case in this state alone. */
  stateName?: string;
}

const ACCOUNT_CASES: ScreenCase[] = [
  { name: 'edit profile', path: '/profile/details' },
  { name: 'confirm email', path: '/profile/confirm-email' },
  { name: 'change password', path: '/profile/password' },
  { name: 'change password errors', path: '/profile/password', steps: [{ click: 'Save password' }] },
  { name: 'help', path: '/help' },
  { name: 'delete account', path: '/profile/delete' },
  { name: 'delete account sheet', path: '/profile/delete', steps: [{ click: 'Delete my account' }] },
  { name: 'sign out sheet', path: '/profile', steps: [{ click: 'Sign out' }] },
];

const SIGNED_OUT_CASES: ScreenCase[] = [
  { name: 'sign in', path: '/sign-in' },
  { name: 'sign in errors', path: '/sign-in', steps: [{ click: /^Sign in$/ }] },
  { name: 'sign up', path: '/sign-up' },
  { name: 'sign up errors', path: '/sign-up', steps: [{ click: 'Create account' }] },
  { name: 'code sign in', path: '/sign-in/code' },
  { name: 'forgot password', path: '/forgot-password' },
  { name: 'terms', path: '/terms' },
  { name: 'privacy', path: '/privacy' },
  { name: 'enter code', path: '/sign-in/code?email=jo@example.test', steps: [{ click: 'Send code' }] },
  // Last, because it signs in.
  {
    name: 'new password',
    path: '/forgot-password?email=kim@example.test',
    steps: [{ codeRecipient: 'kim@example.test' }],
  },
];

const CONTACT_STEPS: Step[] = [
  { fill: 'Full name', text: 'Jo Park' },
  { fill: 'Mobile number', text: '0491 570 006' },
  { click: 'Continue' },
];

const ONBOARDING_CASES: ScreenCase[] = [
  { name: 'contact', path: '/' },
  { name: 'contact errors', path: '/', steps: [{ click: 'Continue' }] },
  { name: 'city', path: '/', steps: CONTACT_STEPS },
  // Last, because it completes onboarding.
  {
    name: 'waitlist',
    path: '/',
    steps: [...CONTACT_STEPS, { click: 'Perth', role: 'radio' }, { click: 'Continue' }],
  },
];

const CUSTOMER_CASES: ScreenCase[] = [
  { name: 'home', path: '/' },
  { name: 'orders', path: '/orders' },
  { name: 'credits', path: '/credits' },
  { name: 'profile', path: '/profile' },
  { name: 'order fuel', path: '/order' },
  { name: 'order litres', path: '/order', steps: [{ click: 'Set litres', role: 'radio' }] },
  { name: 'choose location', path: '/order/location' },
  { name: 'parking spot', path: '/order/spot' },
  { name: 'open order', path: '/orders/open-3' },
  { name: 'delivered order', path: '/orders/past-12' },
  { name: 'edit spot', path: '/orders/open-3/spot' },
  { name: 'report problem', path: '/orders/past-12/problem' },
  { name: 'first car', path: '/cars/first' },
  { name: 'add car', path: '/cars/new' },
  { name: 'add car errors', path: '/cars/new', steps: [{ click: 'Save car' }] },
  { name: 'make menu', path: '/cars/new', steps: [{ click: 'Make,' }] },
  { name: 'edit car', path: '/cars/EKT47M' },
  { name: 'payment methods', path: '/cards' },
  { name: 'spending', path: '/spending' },
  { name: 'notifications', path: '/notifications' },
  { name: 'workplaces', path: '/workplaces' },
  { name: 'register workplace', path: '/workplaces/new' },
  { name: 'register workplace errors', path: '/workplaces/new', steps: [{ click: 'Submit' }] },
  { name: 'waitlist', path: '/waitlist' },
  ...ACCOUNT_CASES,
];

const WORKPLACE_CUSTOMER_CASES: ScreenCase[] = [
  { name: 'workplaces', path: '/workplaces' },
  { name: 'scheduled order', path: '/orders/open-7' },
  { name: 'cancel order sheet', path: '/orders/open-7', steps: [{ click: 'Cancel order' }] },
];

const OWING_CUSTOMER_CASES: ScreenCase[] = [
  { name: 'home', path: '/' },
  { name: 'order fuel', path: '/order' },
  { name: 'payment methods', path: '/cards' },
];

const OUTDATED_CUSTOMER_CASES: ScreenCase[] = [{ name: 'update required', path: '/' }];

const CONFIRM_CAR: Step = { click: 'Plate and fuel match', role: 'checkbox' };

const DRIVER_CASES: ScreenCase[] = [
  { name: 'jobs', path: '/jobs' },
  { name: 'history', path: '/history' },
  { name: 'profile', path: '/profile' },
  { name: 'open job', path: '/jobs/open-1' },
  { name: 'delivered job', path: '/jobs/past-17' },
  { name: 'failed job', path: '/jobs/past-13' },
  {
    name: 'cancel job errors',
    path: '/jobs/open-1',
    steps: [{ click: 'Cancel this job' }, { click: 'Cancel the order' }],
  },
  { name: 'shift', path: '/shift' },
  { name: 'reload sheet', path: '/shift', steps: [{ click: 'I’ve reloaded' }] },
  { name: 'outbox', path: '/outbox' },
  { name: 'complete', path: '/jobs/open-1/complete' },
  { name: 'complete errors', path: '/jobs/open-1/complete', steps: [CONFIRM_CAR, { click: 'Review' }] },
  {
    name: 'read back sheet',
    path: '/jobs/open-2/complete',
    steps: [
      CONFIRM_CAR,
      { fill: 'Litres pumped', text: '45.5' },
      { fill: 'Meter reading', text: '12045' },
      { click: 'Review' },
    ],
  },
  {
    name: 'waiting outbox',
    path: '/jobs/open-3',
    stateName: 'offline with saved data',
    steps: [
      { click: 'Cancel this job' },
      { fill: 'Reason', text: 'Flat tyre' },
      { click: 'Cancel the order' },
      { click: 'Outbox' },
    ],
  },
];

/** One row with every column, and one with an error. */
const CAR_PARK_CSV = `name,lat,lng,address,type,clearance,customer notes,driver notes
Harbourside Exchange,-33.8688,151.2093,100 Kent Street,workplace,2.2,Enter from Kent Street,Gate code 7391
Pitt Street Parking,south,151.2`;

const ADMIN_CASES: ScreenCase[] = [
  { name: 'dispatch', path: '/dispatch' },
  { name: 'attention', path: '/attention' },
  { name: 'setup', path: '/setup' },
  { name: 'reports', path: '/reports' },
  { name: 'profile', path: '/profile' },
  { name: 'plan preview', path: '/dispatch/plan' },
  { name: 'search', path: '/search' },
  { name: 'search results', path: '/search', steps: [{ fill: 'Plate, email or reference', text: 'EKT47M' }] },
  { name: 'open order', path: '/orders/open-6' },
  { name: 'assign sheet', path: '/orders/open-6', steps: [{ click: /^Assign/ }] },
  { name: 'reassign sheet', path: '/orders/open-3', steps: [{ click: 'Reassign' }] },
  { name: 'delivered order', path: '/orders/past-16' },
  {
    name: 'refund errors',
    path: '/orders/past-16',
    steps: [{ click: /^Refund$/ }, { click: 'Send refund' }],
  },
  { name: 'customer', path: '/customers/mia' },
  { name: 'workplaces', path: '/companies' },
  { name: 'workplace', path: '/companies/banksia' },
  { name: 'staff', path: '/setup/staff' },
  {
    name: 'add staff errors',
    path: '/setup/staff',
    steps: [{ click: 'Add staff' }, { click: 'Add to staff' }],
  },
  { name: 'business settings', path: '/setup/business' },
  { name: 'audit log', path: '/setup/log' },
  { name: 'cities', path: '/setup/cities' },
  { name: 'city', path: '/setup/city?serviceAreaId=sydney' },
  { name: 'new city errors', path: '/setup/city', steps: [{ click: 'Save city' }] },
  { name: 'list prices', path: '/setup/prices' },
  {
    name: 'reason sheet',
    path: '/setup/prices',
    steps: [{ fill: 'Premium 98 list price', text: '205.9' }, { click: 'Save prices' }],
  },
  { name: 'car parks', path: '/setup/car-parks' },
  { name: 'new car park', path: '/setup/car-park' },
  { name: 'new car park errors', path: '/setup/car-park', steps: [{ click: 'Save car park' }] },
  { name: 'car park import', path: '/setup/car-parks/import' },
  { name: 'import preview', path: '/setup/car-parks/import', steps: [{ csvToImport: CAR_PARK_CSV }] },
  { name: 'feed health', path: '/setup/feed' },
];

/** Every role shares the account screens, so only the customer visits them. */
export const SCREEN_CASES = {
  signedOut: SIGNED_OUT_CASES,
  onboarding: ONBOARDING_CASES,
  customer: CUSTOMER_CASES,
  workplaceCustomer: WORKPLACE_CUSTOMER_CASES,
  owingCustomer: OWING_CUSTOMER_CASES,
  outdatedCustomer: OUTDATED_CUSTOMER_CASES,
  driver: DRIVER_CASES,
  admin: ADMIN_CASES,
};

export type AccountName = keyof typeof SCREEN_CASES;
