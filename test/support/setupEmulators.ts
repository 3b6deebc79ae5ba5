import { getEmulatorEnvironment } from '@/dev/launcher/environment';
import { getPorts } from '@/dev/launcher/ports';

Object.assign(process.env, getEmulatorEnvironment(getPorts('test')));
