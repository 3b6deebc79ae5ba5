import type { CarPark } from '../model/carPark';
import { FUEL_GRADES, mapGrades, type ByGrade, type FuelGrade } from '../model/fuel';
import type { AverageRange, PriceCoverage, StationPrice } from '../model/price';
import { calculateAreaAverage, calculateMeanPrice, MIN_STATION_COUNT, selectStations } from './areaAverage';

function calculateRange(averages: number[]): AverageRange | null {
  if (averages.length === 0) return null;
  return {
    lowestCentsPerLitre: Math.min(...averages),
    meanCentsPerLitre: calculateMeanPrice(averages),
    highestCentsPerLitre: Math.max(...averages),
  };
}

export function calculateCoverage(
  carParks: Pick<CarPark, 'id' | 'lat' | 'lng' | 'active'>[],
  prices: ByGrade<StationPrice[]>,
  at: number,
): PriceCoverage {
  const selections = carParks.map((carPark) => ({
    carPark,
    stations: mapGrades((grade) => selectStations(prices[grade], carPark, at)),
  }));
  const activeSelections = selections.filter(({ carPark }) => carPark.active);
  return {
    averages: mapGrades((grade) =>
      calculateRange(
        activeSelections.flatMap(
          ({ stations }) => calculateAreaAverage(stations[grade]).avgCentsPerLitre ?? [],
        ),
      ),
    ),
    stationCounts: Object.fromEntries(
      selections.map(({ carPark, stations }) => [carPark.id, mapGrades((grade) => stations[grade].length)]),
    ),
  };
}

export function listUnpricedGrades(stationCounts: ByGrade<number>): FuelGrade[] {
  return FUEL_GRADES.filter((grade) => stationCounts[grade] < MIN_STATION_COUNT);
}
