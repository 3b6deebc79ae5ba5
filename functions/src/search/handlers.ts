import type { searchOperations } from '@/domain/api/search';

import type { Handlers } from '../core/handler';
import { searchRecords } from './searchRecords';

export const searchHandlers: Handlers<keyof typeof searchOperations> = { searchRecords };
