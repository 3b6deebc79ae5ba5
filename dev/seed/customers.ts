import type { CarDetails } from '@/domain/model/car';
import { TEST_LOGINS, type TestAccount } from '../testLogins';

export interface SeedCar {
  owner: TestAccount;
  details: CarDetails;
  /** Where the car usually parks. */
  carParkName: string;
  level: string;
  bay: string;
}

function buildCustomer(firstName: string, lastName: string): TestAccount {
  const id = firstName.toLowerCase();
  return { id, role: 'customer', name: `${firstName} ${lastName}`, email: `${id}@brimful.test` };
}

export const CUSTOMERS = {
  mia: TEST_LOGINS.customer,
  priya: buildCustomer('Priya', 'Raman'),
  lachlan: buildCustomer('Lachlan', 'O’Connell'),
  grace: buildCustomer('Grace', 'Papadopoulos'),
  omar: buildCustomer('Omar', 'Haddad'),
  hannah: buildCustomer('Hannah', 'Brandt'),
  wei: buildCustomer('Wei', 'Zhang'),
  jack: buildCustomer('Jack', 'Tuala'),
  isla: buildCustomer('Isla', 'McKenzie'),
  noah: buildCustomer('Noah', 'Petrovic'),
};

export const CARS = {
  golf: {
    owner: CUSTOMERS.mia,
    carParkName: 'Quayside Tower Parking',
    level: 'B2',
    bay: '114',
    details: {
      make: 'Volkswagen',
      model: 'Golf',
      year: 2022,
      colour: 'Blue',
      plate: 'EKT47M',
      fuelGrade: 'premium98',
      tankLitres: 50,
    },
  },
  outback: {
    owner: CUSTOMERS.mia,
    carParkName: 'Orchard Square Car Park',
    level: '3',
    bay: '27',
    details: {
      make: 'Subaru',
      model: 'Outback',
      year: 2020,
      colour: 'Green',
      plate: 'DPR18W',
      fuelGrade: 'premium95',
      tankLitres: 63,
    },
  },
  cx5: {
    owner: CUSTOMERS.priya,
    carParkName: 'Ridge Point Parking',
    level: 'B1',
    bay: '42',
    details: {
      make: 'Mazda',
      model: 'CX-5',
      year: 2023,
      colour: 'Red',
      plate: 'FBN62K',
      fuelGrade: 'premium95',
      tankLitres: 58,
    },
  },
  ranger: {
    owner: CUSTOMERS.lachlan,
    carParkName: 'Brickworks Business Park',
    level: 'Ground',
    bay: 'C8',
    details: {
      make: 'Ford',
      model: 'Ranger',
      year: 2024,
      colour: 'Grey',
      plate: 'FHW09C',
      fuelGrade: 'premiumDiesel',
      tankLitres: 80,
    },
  },
  x3: {
    owner: CUSTOMERS.grace,
    carParkName: 'Clarence Arcade Car Park',
    level: 'B3',
    bay: '206',
    details: {
      make: 'BMW',
      model: 'X3',
      year: 2021,
      colour: 'Black',
      plate: 'GP1987',
      fuelGrade: 'premium98',
      tankLitres: 65,
    },
  },
  hilux: {
    owner: CUSTOMERS.omar,
    carParkName: 'River Steps Parking',
    level: '2',
    bay: '61',
    details: {
      make: 'Toyota',
      model: 'HiLux',
      year: 2019,
      colour: 'White',
      plate: 'CZL55T',
      fuelGrade: 'premiumDiesel',
      tankLitres: 80,
    },
  },
  a4: {
    owner: CUSTOMERS.hannah,
    carParkName: 'Clarence Arcade Car Park',
    level: 'B3',
    bay: '219',
    details: {
      make: 'Audi',
      model: 'A4',
      year: 2020,
      colour: 'Silver',
      plate: 'DYS31H',
      fuelGrade: 'premium98',
      tankLitres: 54,
    },
  },
  rav4: {
    owner: CUSTOMERS.wei,
    carParkName: 'Talavera Commons Parking',
    level: '1',
    bay: '88',
    details: {
      make: 'Toyota',
      model: 'RAV4',
      year: 2025,
      colour: 'White',
      plate: 'FQA84J',
      fuelGrade: 'premium95',
      tankLitres: 55,
    },
  },
  i30: {
    owner: CUSTOMERS.jack,
    carParkName: 'Runway Long Stay',
    level: 'F',
    bay: '17',
    details: {
      make: 'Hyundai',
      model: 'i30',
      year: 2021,
      colour: 'Orange',
      plate: 'EDM73X',
      fuelGrade: 'premium98',
      tankLitres: 50,
    },
  },
} satisfies Record<string, SeedCar>;
