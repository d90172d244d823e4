import '../watcher/watcher.css';

import { startWatcherPage } from '../watcher/startWatcherPage';
import { en } from '../watcher/text/en';

startWatcherPage(en);
