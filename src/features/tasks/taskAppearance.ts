import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Task } from '../../api/types';
import { colors } from '../../theme';

const APPEARANCES = {
    creative: { icon: Palette, color: colors.secondary },
    funny: { icon: Laugh, color: colors.warning },
    romantic: { icon: Heart, color: colors.primary },
    own: { icon: Sparkles, color: colors.violet },
};

/** A `category` of null is a task that the host wrote. */
export function getTaskAppearance(category: Task['category']): { icon: LucideIcon; color: string } {
    return APPEARANCES[category ?? 'own'];
}
