import { SkiaSGRoot } from '@shopify/react-native-skia/lib/commonjs/sksg/Reconciler';
import { act, Profiler } from 'react';
import { AppState } from 'react-native';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { loadNodeSkia } from '../../../tools/pictures/nodeSkia';

import { CountdownRing } from './CountdownRing';
import { Figure } from './Figure';

// The native canvas runs under Skia's own reconciler and paints real pixels. Only the host views are doubles.
const SIZE = 120;
vi.mock('@/assets/pictures/stills', () => ({ STILLS: new Proxy({}, { get: () => ({}) }) }));
vi.mock('expo-image', () => ({ Image: () => null }));
vi.mock('react-native', async () => {
  const { useEffect, useState } = await import('react');
  function View({ children, onLayout }) {
    const [layOut] = useState(() => onLayout);
    useEffect(() => layOut?.({ nativeEvent: { layout: { width: SIZE, height: SIZE } } }), [layOut]);
    return children;
  }
  const AppState = { currentState: 'active', addEventListener: () => ({ remove() {} }) };
  return { AppState, View, StyleSheet: { create: (styles) => styles } };
});
vi.mock('react-native-reanimated', async () => {
  const { useState } = await import('react');
  const shared = (value) => ({
    _isReanimatedSharedValue: true,
    value,
    get() {
      return this.value;
    },
    set(next) {
      this.value = next;
    },
    modify(change) {
      this.value = change(this.value);
    },
  });
  return {
    useSharedValue: (initial) => useState(() => shared(initial))[0],
    withTiming: (to) => to,
    Easing: {},
    ReduceMotion: {},
  };
});
vi.mock('@shopify/react-native-skia', async () => {
  const { Group, Picture } = await import('@shopify/react-native-skia/lib/commonjs/headless');
  const Skia = await (await import('../../../tools/pictures/nodeSkia')).loadNodeSkia();
  const createPicture = () => {
    const recorder = Skia.PictureRecorder();
    recorder.beginRecording();
    return recorder.finishRecordingAsPicture();
  };
  return { Skia, Picture, Canvas: Group, createPicture };
});

const skia = await loadNodeSkia();
let root;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
  vi.stubGlobal('requestAnimationFrame', (frame) => setTimeout(frame, 16));
  vi.stubGlobal('cancelAnimationFrame', clearTimeout);
  AppState.currentState = 'active';
  root = new SkiaSGRoot(skia);
});
afterEach(() => vi.useRealTimers());

const show = (element) => act(async () => void root.render(element));
const wait = (ms) => act(async () => void vi.advanceTimersByTime(ms));

function pixels() {
  const surface = skia.Surface.Make(SIZE, SIZE);
  root.drawOnCanvas(surface.getCanvas());
  return surface.makeImageSnapshot().readPixels();
}
const colorAt = (x, y) => [...pixels().slice(4 * (y * SIZE + x), 4 * (y * SIZE + x + 1))];
function topOfHead() {
  const pixel = Math.floor(pixels().findIndex((value, index) => index % 4 === 3 && value > 128) / 4);
  return { x: pixel % SIZE, y: Math.floor(pixel / SIZE) };
}

describe('on the native canvas', () => {
  const hinge = { figureId: 'hip_hinge', scheme: 'dark', matColor: 'teal' };
  const ring = {
    size: SIZE,
    stroke: 10,
    seconds: 10,
    elapsedMs: 5000,
    running: false,
    color: 'red',
    trackColor: 'blue',
  };

  it('the figure moves without React rendering, and stops when paused', async () => {
    const onRender = vi.fn();
    const figure = (playing) => (
      <Profiler id="figure" onRender={onRender}>
        <Figure {...hinge} playing={playing} />
      </Profiler>
    );
    await show(figure(true));
    const standing = topOfHead();
    expect(onRender).toHaveBeenCalled();
    onRender.mockClear();

    await wait(1600);
    const bent = topOfHead();
    expect(bent.y).toBeGreaterThan(standing.y + 10);
    expect(onRender).not.toHaveBeenCalled();

    await show(figure(false));
    expect(vi.getTimerCount()).toBe(0);
    expect(topOfHead()).toEqual(bent);
  });

  it('the figure is mirrored for the right side', async () => {
    await show(<Figure {...hinge} playing={false} side="left" />);
    expect(topOfHead().x).toBeGreaterThan(SIZE / 2 + 20);
    await show(<Figure {...hinge} playing={false} side="right" />);
    expect(topOfHead().x).toBeLessThan(SIZE / 2 - 20);
  });

  it.each([false, true])(
    'the ring shows the time left clockwise from the top (dashed: %s)',
    async (dashed) => {
      await show(<CountdownRing {...ring} dashed={dashed} />);
      expect(colorAt(SIZE - 5, SIZE / 2)).toEqual([255, 0, 0, 255]);
      expect(colorAt(5, SIZE / 2)).toEqual([0, 0, 255, 255]);
      expect(colorAt(SIZE / 2, 5)[3]).toBe(dashed ? 0 : 255);
    },
  );

  it('asks for no frames while the app is in the background', async () => {
    const requestFrame = vi.fn();
    vi.stubGlobal('requestAnimationFrame', requestFrame);
    AppState.currentState = 'background';
    await show(<Figure {...hinge} playing />);
    await wait(100);
    expect(requestFrame).not.toHaveBeenCalled();
  });
});
