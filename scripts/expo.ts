import { runExpo } from './runExpo';

void runExpo(process.argv.slice(2)).then(process.exit);
