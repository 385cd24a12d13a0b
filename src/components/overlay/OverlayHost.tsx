import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Inert } from '../base/Inert';
import { confirmDiscard } from './confirm';
import { DismissalContext } from './dismissal';
import { closeLayers, unsavedLayers, useLayers, type Layer } from './layers';
import { TapShield } from './TapShield';
import { ToastOutlet } from './toast';
import { useModalBehavior } from './useModalBehavior';

function Overlay({ layer, onTop }: { layer: Layer; onTop: boolean }): ReactNode {
  const dismissal = useMemo(
    () => ({
      setUnsaved: (unsaved: boolean) =>
        void (unsaved ? unsavedLayers.add(layer) : unsavedLayers.delete(layer)),
      dismiss: async () => {
        if (!unsavedLayers.has(layer) || (await confirmDiscard())) layer.close();
      },
    }),
    [layer],
  );
  const dialog = useModalBehavior(onTop, dismissal.dismiss);

  return (
    <Inert when={!onTop} className="absolute inset-0">
      <View
        ref={dialog}
        role="dialog"
        aria-modal
        aria-label={layer.title}
        tabIndex={-1}
        onAccessibilityEscape={dismissal.dismiss}
        className="flex-1 web:outline-none"
      >
        <DismissalContext value={dismissal}>{layer.content}</DismissalContext>
        <TapShield />
      </View>
    </Inert>
  );
}

/** Draws every sheet, dialog and toast over its children. Stacked `Modal`s misbehave on iOS. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useLayers();
  // Android can end the screens and keep the process, where overlays would outlive their openers.
  useEffect(() => closeLayers, []);
  return (
    <View className="flex-1">
      <Inert when={layers.length > 0} role="main" className="flex-1">
        {children}
      </Inert>
      {layers.map((layer, index) => (
        <Overlay key={layer.id} layer={layer} onTop={index === layers.length - 1} />
      ))}
      <ToastOutlet />
    </View>
  );
}
