import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';

import { accentColors } from '../../theme';

const PARTICLE_COUNT = 44;
const DURATION_MS = 3_600;

interface Particle {
    color: string | undefined;
    isRound: boolean;
    /** A share of the window's width. */
    x: number;
    /** A share of the window's height above its top edge. */
    startOffset: number;
    speed: number;
    turnCount: number;
}

function createParticle(index: number): Particle {
    return {
        color: accentColors[index % accentColors.length],
        isRound: index % 3 === 0,
        x: Math.random(),
        startOffset: 0.03 + Math.random() * 0.5,
        speed: 1.6 + Math.random() * 0.8,
        turnCount: Math.random() * 8 - 4,
    };
}

/** Falls once over its parent when it mounts. */
export function Confetti() {
    const isMotionReduced = useReducedMotion();
    const [particles] = useState(() => Array.from({ length: PARTICLE_COUNT }, (_, index) => createParticle(index)));
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    }, [progress]);

    if (isMotionReduced) {
        return null;
    }
    return (
        <View aria-hidden style={styles.layer}>
            {particles.map((particle, index) => (
                <ParticleView key={index} particle={particle} progress={progress} />
            ))}
        </View>
    );
}

function ParticleView({ particle, progress }: { particle: Particle; progress: SharedValue<number> }) {
    const { width, height } = useWindowDimensions();
    const { color, isRound, x, startOffset, speed, turnCount } = particle;
    const fallStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: x * width + Math.sin(progress.get() * turnCount * Math.PI) * 24 },
            { translateY: (progress.get() * speed - startOffset) * height },
            { rotate: `${progress.get() * turnCount * 360}deg` },
        ],
    }));

    return <Animated.View style={[styles.particle, { height: isRound ? 8 : 17, backgroundColor: color }, fallStyle]} />;
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    particle: { position: 'absolute', width: 8, borderRadius: 4 },
});
