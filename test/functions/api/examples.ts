import { encodeLocalReceipt } from '@/dev/localReceipt';
import type { OperationName } from '@/domain/api';
import type { Access } from '@/domain/api/operation';
import { mapGrades } from '@/domain/model/fuel';
import { DEFAULT_DISPATCH_SETTINGS } from '@/domain/model/serviceArea';

import { buildWorkplaceInput } from '../../support/companyFixtures';
import {
  buildCompletion,
  buildJobAction,
  CAR_PARK_POSITION,
  createTestCardToken,
  JPEG_BASE64,
  SYDNEY_POLYGON,
} from '../../support/fixtures';
import type { ExampleData } from './exampleData';

type InputBuilders = Partial<Record<OperationName, (data: ExampleData) => object>>;

const reason = 'Checked by phone.';
const position = CAR_PARK_POSITION;
const serviceAreaId = 'sydney';
const CAR = { make: 'Kia', model: 'Rio', year: 2020, colour: 'Red', plate: 'NEW1', fuelGrade: 'premium95' };
const CAR_PARK = {
  name: 'Pitt Street',
  address: '1 Pitt St',
  ...position,
  type: 'secure',
  clearanceMetres: 2,
};

const ANYONE: InputBuilders = {
  ping: () => ({}),
  ensureProfile: () => ({}),
  requestSignInCode: () => ({ email: 'new@example.test' }),
  verifySignInCode: (data) => ({ email: data.otherCustomer.email, code: data.otherCustomerCode }),
};

const SIGNED_IN: InputBuilders = {
  confirmEmail: ({ otherCustomerCode }) => ({ code: otherCustomerCode }),
  completeOnboarding: () => ({ name: 'Ann Lee', mobile: '0412 345 678', position, city: 'Sydney' }),
  registerPushToken: () => ({ token: 'phone' }),
  unregisterPushToken: () => ({ token: 'phone' }),
  // Last, because restoring the database does not restore the caller's Auth account.
  deleteAccount: () => ({}),
};

const CUSTOMER: InputBuilders = {
  joinWaitlist: () => ({ city: 'Perth' }),
  leaveWaitlist: () => ({}),
  addCard: () => ({ token: createTestCardToken('approves') }),
  setDefaultCard: ({ unusedCard }) => ({ cardId: unusedCard.id }),
  removeCard: ({ unusedCard }) => ({ cardId: unusedCard.id }),
  payOwing: () => ({}),
  getCarCatalogue: () => ({}),
  saveCar: ({ car }) => ({ carId: car.id, ...CAR, tankLitres: 45 }),
  deleteCar: ({ car }) => ({ carId: car.id }),
  searchCarParks: () => ({ query: 'Kent', position }),
  registerWorkplace: () => buildWorkplaceInput(),
  getFeeSchedule: () => ({}),
  redeemReceipt: ({ customer: { id: userId } }) => ({
    receipt: encodeLocalReceipt({ transactionId: 'store-1', bundleId: 'fills_5', userId, pendingUntil: 0 }),
  }),
  getQuote: ({ carPark }) => ({ carParkId: carPark.id, fuelGrade: 'premium98' }),
  placeOrder: ({ orderInput }) => orderInput,
  cancelOrder: ({ orders }) => ({ orderId: orders.scheduled.id }),
  updateOrderSpot: ({ orders }) => ({
    orderId: orders.assigned.id,
    level: '3',
    bay: '7',
    notes: 'By the lift',
  }),
  reportProblem: ({ orders }) => ({ orderId: orders.delivered.id, description: 'The flap was left open.' }),
  exportSpending: ({ car }) => ({ carId: car.id, startYear: 2026 }),
};

const DRIVER: InputBuilders = {
  getShiftSuggestions: () => ({}),
  startShift: ({ shiftInput }) => shiftInput,
  reloadTruck: () => ({ litres: mapGrades(() => 800) }),
  endShift: () => ({}),
  sendHeartbeat: ({ orders }) => ({ position, acknowledgedOrderIds: [orders.assigned.id] }),
  startJob: (data) => buildJobAction(data, data.orders.assigned),
  arriveAtJob: (data) => buildJobAction(data, data.orders.enRoute),
  completeJob: (data) => buildCompletion(data, data.orders.arrived),
  failJob: (data) => buildJobAction(data, data.orders.arrived, { failureType: 'noAccess', reason }),
  cancelJob: (data) => buildJobAction(data, data.orders.assigned, { reason }),
  uploadJobPhoto: ({ orders }) => ({
    actionId: 'completion',
    orderId: orders.delivered.id,
    jpegBase64: JPEG_BASE64,
  }),
};

const ADMIN_SUPPORT: InputBuilders = {
  setUserRole: ({ otherDriver }) => ({
    email: otherDriver.email,
    role: 'driver',
    serviceAreaIds: [serviceAreaId],
    reason,
  }),
  approveCompany: ({ company }) => ({ companyId: company.id, reason }),
  rejectCompany: ({ company }) => ({ companyId: company.id, reason }),
  grantGoodwillCredits: ({ customer }) => ({ requestId: 'request', userId: customer.id, credits: 1, reason }),
  resolveStoreRefund: () => ({ purchaseId: 'purchase', reason }),
  assignOrders: ({ orders, otherDriver }) => ({
    orderIds: [orders.assigned.id],
    driverId: otherDriver.id,
    reason,
  }),
  cancelOrderAsAdmin: ({ orders }) => ({ orderId: orders.assigned.id, reason }),
  correctLitres: ({ orders }) => ({ orderId: orders.delivered.id, deliveredLitres: 35.8, reason }),
  refundOrder: ({ orders }) => ({
    orderId: orders.delivered.id,
    requestId: 'refund',
    amountCents: 500,
    reason,
  }),
  resolveExcessLitres: ({ orders }) => ({ orderId: orders.excess.id, decision: 'approve', reason }),
  retryPayment: ({ orders }) => ({ orderId: orders.owing.id, reason }),
  recordManualRefund: ({ orders }) => ({ orderId: orders.failedRefund.id, reason }),
  waiveOwing: ({ orders }) => ({ orderId: orders.owing.id, reason }),
  resolveConflict: ({ conflict }) => ({ conflictId: conflict.id, decision: 'writeOff', reason }),
  clearOrderFlag: ({ orders }) => ({ orderId: orders.excess.id, flag: 'noPhoto', reason }),
  resolveProblem: ({ orders }) => ({ orderId: orders.excess.id, resolution: 'Refunded.' }),
  searchRecords: () => ({ query: 'BRM123' }),
};

const ADMIN_SETUP: InputBuilders = {
  saveServiceArea: () => ({
    serviceAreaId,
    city: 'Sydney',
    polygon: SYDNEY_POLYGON,
    timezone: 'Australia/Sydney',
    openingHour: 6,
    closingHour: 22,
    jobsPerWindow: 30,
    active: true,
    dispatch: { ...DEFAULT_DISPATCH_SETTINGS, depot: position },
    reason,
  }),
  emailWaitlist: () => ({ serviceAreaId }),
  listCarParks: () => ({ serviceAreaId }),
  saveCarPark: () => ({ carParkId: 'pitt', ...CAR_PARK, active: true, driverNotes: 'Gate 2', reason }),
  importCarParks: () => ({ rows: [CAR_PARK], reason }),
  setListPrices: () => ({ serviceAreaId, ...mapGrades(() => 199.9), reason }),
  getPriceCoverage: () => ({ serviceAreaId }),
  pollFeedNow: () => ({}),
  getDispatchWindows: () => ({ serviceAreaId }),
  previewPlan: () => ({ serviceAreaId }),
  applyPlan: ({ backend, driver, orders }) => ({
    serviceAreaId,
    plannedAt: backend.clock.now(),
    routes: [{ driverId: driver.id, orderIds: [orders.scheduled.id] }],
    assignsAll: true,
  }),
  exportReconciliation: () => ({ serviceAreaId, startDate: '2027-03-01', endDate: '2027-03-02' }),
  getLaunchChecklist: () => ({}),
  getWaitlistCounts: () => ({}),
  saveBusinessSettings: () => ({
    sellerName: 'Brimful Pty Ltd',
    sellerAbn: '51 824 753 556',
    supportEmail: 'help@example.test',
    supportPhone: '1300 975 707',
    partnerBrand: 'Harbour',
    minimumAppVersion: '1.0.0',
    callerAppVersion: '1.0.0',
    reason,
  }),
};

/** States each operation's access apart from the operation table, so that a mistake there fails a test. */
const BUILDERS_BY_ACCESS: Record<Access, InputBuilders> = {
  anyone: ANYONE,
  signedIn: SIGNED_IN,
  customer: CUSTOMER,
  driver: DRIVER,
  admin: { ...ADMIN_SUPPORT, ...ADMIN_SETUP },
};

/** One call per operation that succeeds on the example data. */
export const EXAMPLES = Object.entries(BUILDERS_BY_ACCESS).flatMap(([access, builders]) =>
  Object.entries(builders).map(([operation, buildInput]) => ({
    operation: operation as OperationName,
    access,
    buildInput,
    getCaller: (data: ExampleData) =>
      access === 'anyone' || access === 'signedIn' ? data.otherCustomer : data[access],
  })),
);
