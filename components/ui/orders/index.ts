export { FuelCapPhoto } from './FuelCapPhoto';
export { GradeTag } from './GradeTag';
export { NumberPlate } from './NumberPlate';
export { OrderReceipt } from './OrderReceipt';
export { OrderStatusBadge } from './OrderStatusBadge';
export { OrderTimeline } from './OrderTimeline';
export { PriceProof } from './PriceProof';
