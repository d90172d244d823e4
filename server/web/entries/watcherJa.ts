import '../watcher/watcher.css';

import { startWatcherPage } from '../watcher/startWatcherPage';
import { ja } from '../watcher/text/ja';

startWatcherPage(ja);
