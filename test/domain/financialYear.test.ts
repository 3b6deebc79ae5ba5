import { getFinancialYear, listFinancialYearMonths } from '@/domain/reports/financialYear';

test('the financial year changes on 1 July', () => {
  expect(getFinancialYear(new Date(2027, 5, 30, 23, 59).getTime())).toBe(2026);
  expect(getFinancialYear(new Date(2027, 6, 1).getTime())).toBe(2027);
});

test('a financial year has the twelve months from July to June', () => {
  const months = listFinancialYearMonths(2026);

  expect([months.length, months[0], months.at(-1)]).toEqual([12, '2026-07', '2027-06']);
});
