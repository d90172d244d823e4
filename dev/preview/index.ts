import '@expo/metro-runtime';

import { runInBackground } from '../../src/lib/runtime/runInBackground';
import { shouldShowPhoneFrame, showPhoneFrame } from './frame/phoneFrame';
import { startPreview } from './startPreview';

if (shouldShowPhoneFrame()) showPhoneFrame();
else runInBackground('Starting the preview', startPreview());
