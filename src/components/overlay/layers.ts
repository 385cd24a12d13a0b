import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** Closes an overlay. With no value, it counts as dismissed. */
export type Close<Value> = (value?: Value) => void;

export interface Layer {
  id: number;
  title: string;
  content: ReactNode;
  close: () => void;
}

/** The open overlays, lowest first. */
export const useLayers = create<Layer[]>(() => []);

let lastId = 0;

export function openLayer<Value>(
  title: string,
  render: (close: Close<Value>) => ReactNode,
): Promise<Value | undefined> {
  // A phone would keep typing into the field behind. A browser blurs it as it turns inert.
  if (Platform.OS !== 'web') Keyboard.dismiss();

  return new Promise((resolve) => {
    const id = ++lastId;
    const close: Close<Value> = (value) => {
      useLayers.setState((layers) => layers.filter((layer) => layer.id !== id), true);
      resolve(value);
    };
    useLayers.setState((layers) => [...layers, { id, title, content: render(close), close }], true);
  });
}

/** The overlays that hold typed text. */
export const unsavedLayers = new WeakSet<Layer>();

export const closeLayers = (): void => useLayers.getState().forEach((layer) => layer.close());

/** Before the app changes screens by itself. With typed text at stake, closes none and says so. */
export function closeOverlays(): boolean {
  if (useLayers.getState().some((layer) => unsavedLayers.has(layer))) return false;
  closeLayers();
  return true;
}
