import type * as Phone from './Layers';

const FRAME = { position: 'relative', flex: 1, isolation: 'isolate' } as const;
const SHOWN = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
} as const;
// With `display: none` it would have to be laid out again on the way back.
const HIDDEN = { ...SHOWN, contentVisibility: 'hidden', zIndex: -1 } as const;

export const Layers: typeof Phone.Layers = ({ children }) => <div style={FRAME}>{children}</div>;

/** Out of sight it is not laid out, and cannot take the focus. */
export const Layer: typeof Phone.Layer = ({ isShown, children }) => (
  <div aria-hidden={!isShown} style={isShown ? SHOWN : HIDDEN}>
    {children}
  </div>
);

/** A browser has no stack of its own to hand the screens to. */
export const stackLayout: typeof Phone.stackLayout = ({ state, descriptors }) => (
  <Layers>
    {state.routes.map(({ key }, index) => (
      <Layer key={key} isShown={index === state.index}>
        {descriptors[key]?.render()}
      </Layer>
    ))}
  </Layers>
);
