import { scheduler } from '@/device/scheduler';

import { checkNow } from './schedule';

scheduler.define(checkNow);
