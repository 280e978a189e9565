import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Disc from 'lucide-react-native/icons/disc-3';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Volume from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  arrowUpDown: ArrowUpDown,
  bluetooth: Bluetooth,
  bookmarkPlus: BookmarkPlus,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  circleMinus: CircleMinus,
  clock: Clock,
  cloudOff: CloudOff,
  copy: Copy,
  disc: Disc,
  download: Download,
  ellipsis: Ellipsis,
  ellipsisVertical: EllipsisVertical,
  folderOpen: FolderOpen,
  gauge: Gauge,
  info: Info,
  languages: Languages,
  listMusic: ListMusic,
  listPlus: ListPlus,
  lock: Lock,
  lockOpen: LockOpen,
  megaphone: Megaphone,
  minus: Minus,
  music: Music,
  pause: Pause,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  pointer: Pointer,
  rotateCcw: RotateCcw,
  scale: Scale,
  search: Search,
  settings: Settings,
  shoppingBag: ShoppingBag,
  skipBack: SkipBack,
  skipForward: SkipForward,
  square: Square,
  star: Star,
  sun: Sun,
  timer: Timer,
  trash: Trash,
  volume: Volume,
  x: X,
};

export type IconName = keyof typeof ICONS;
