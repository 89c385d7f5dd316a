// Every screen by route name. Each is a function so that inline requires load it on first use.
import AccountScreen from '../screens/account/AccountScreen.js';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen.js';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen.js';
import EmailCodeScreen from '../screens/account/EmailCodeScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import SubscriptionScreen from '../screens/account/SubscriptionScreen.js';
import AnalysisScreen from '../screens/analysis/AnalysisScreen.js';
import LiveGameScreen from '../screens/analysis/live/LiveGameScreen.js';
import ProBoardScreen from '../screens/analysis/ProBoardScreen.js';
import RecentAnalysesScreen from '../screens/analysis/RecentAnalysesScreen.js';
import BroadcastEventScreen from '../screens/broadcasts/BroadcastEventScreen.js';
import BroadcastPlayerScreen from '../screens/broadcasts/BroadcastPlayerScreen.js';
import BroadcastsScreen from '../screens/broadcasts/BroadcastsScreen.js';
import ClockScreen from '../screens/clock/ClockScreen.js';
import CloudEngineScreen from '../screens/cloud/CloudEngineScreen.js';
import DatabaseScreen from '../screens/database/DatabaseScreen.js';
import GameSearchScreen from '../screens/database/GameSearchScreen.js';
import PositionEditorScreen from '../screens/editor/PositionEditorScreen.js';
import FileGamesScreen from '../screens/files/FileGamesScreen.js';
import FilesScreen from '../screens/files/FilesScreen.js';
import PositionSearchScreen from '../screens/files/PositionSearchScreen.js';
import SyncIssuesScreen from '../screens/files/SyncIssuesScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import ImportScreen from '../screens/import/ImportScreen.js';
import AboutScreen from '../screens/more/AboutScreen.js';
import MoreScreen from '../screens/more/MoreScreen.js';
import SettingsScreen from '../screens/more/SettingsScreen.js';
import NewGameScreen from '../screens/newGame/NewGameScreen.js';
import OfflineDatabaseScreen from '../screens/offlineDatabase/OfflineDatabaseScreen.js';
import DossierScreen from '../screens/prepare/dossier/DossierScreen.js';
import NewPackScreen from '../screens/prepare/packs/NewPackScreen.js';
import PackScreen from '../screens/prepare/packs/PackScreen.js';
import PlayerProfileScreen from '../screens/prepare/profile/PlayerProfileScreen.js';
import PrepareScreen from '../screens/prepare/search/PrepareScreen.js';
import OpponentTreeScreen from '../screens/prepare/tree/OpponentTreeScreen.js';
import PuzzlesScreen from '../screens/puzzles/PuzzlesScreen.js';
import FileReviewScreen from '../screens/review/FileReviewScreen.js';
import RetryMistakesScreen from '../screens/review/RetryMistakesScreen.js';
import ReviewScreen from '../screens/review/ReviewScreen.js';
import PlayEndingScreen from '../screens/tablebase/PlayEndingScreen.js';

/** Each tab is a stack named `${name}Tab`, whose first route is `name`. */
export const TABS = [
  { id: 'analyse', name: 'Home', icon: 'chart-box', getScreen: () => HomeScreen },
  { id: 'database', name: 'Database', icon: 'database', getScreen: () => DatabaseScreen },
  { id: 'prepare', name: 'Prepare', icon: 'account-search', getScreen: () => PrepareScreen },
  { id: 'broadcasts', name: 'Broadcasts', icon: 'trophy', getScreen: () => BroadcastsScreen },
  { id: 'files', name: 'Files', icon: 'folder', getScreen: () => FilesScreen },
  { id: 'more', name: 'More', icon: 'dots-horizontal-circle', getScreen: () => MoreScreen },
];

/** In both lists below, since full screens such as a live game lead to them too. */
const SHARED_SCREENS = {
  PlayerProfile: () => PlayerProfileScreen,
  Dossier: () => DossierScreen,
  GameSearch: () => GameSearchScreen,
};

/** Opened inside the current tab, with the tab bar visible. */
export const TAB_STACK_SCREENS = {
  ...SHARED_SCREENS,
  Pack: () => PackScreen,
  RecentAnalyses: () => RecentAnalysesScreen,
  BroadcastEvent: () => BroadcastEventScreen,
  BroadcastPlayer: () => BroadcastPlayerScreen,
  FileGames: () => FileGamesScreen,
  SyncIssues: () => SyncIssuesScreen,
  Account: () => AccountScreen,
  Subscription: () => SubscriptionScreen,
  CloudEngine: () => CloudEngineScreen,
  OfflineDatabase: () => OfflineDatabaseScreen,
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
};

/** These show one account's data, and close when another account or the guest takes over. */
export const ACCOUNT_SCOPED_SCREEN_NAMES = ['FileGames', 'FileReview', 'Pack', 'SyncIssues'];

/** Opened above the tabs. */
export const FULL_SCREENS = {
  ...SHARED_SCREENS,
  OpponentTree: () => OpponentTreeScreen,
  NewPack: () => NewPackScreen,
  Analysis: () => AnalysisScreen,
  LiveGame: () => LiveGameScreen,
  BroadcastPlayer: () => BroadcastPlayerScreen,
  ProBoard: () => ProBoardScreen,
  Review: () => ReviewScreen,
  RetryMistakes: () => RetryMistakesScreen,
  FileReview: () => FileReviewScreen,
  PositionEditor: () => PositionEditorScreen,
  PositionSearch: () => PositionSearchScreen,
  Import: () => ImportScreen,
  NewGame: () => NewGameScreen,
  Puzzles: () => PuzzlesScreen,
  PlayEnding: () => PlayEndingScreen,
  Clock: () => ClockScreen,
  SignIn: () => SignInScreen,
  EmailCode: () => EmailCodeScreen,
  ChangePassword: () => ChangePasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
