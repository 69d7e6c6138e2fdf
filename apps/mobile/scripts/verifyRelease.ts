import { verifyBundles, verifyHttpsRequirement } from './release/verifyBundles';
import { verifyNativeProjects } from './release/verifyNativeProjects';

verifyHttpsRequirement();
await verifyNativeProjects();
verifyBundles();
