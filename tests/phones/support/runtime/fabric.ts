import type { Bridge } from './bridge';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- any view's props, as React Native has processed them
type Props = Record<string, any>;

/** A native view. Each commit makes new ones where something changed; the tag stays. */
export interface View {
  tag: number;
  name: string;
  props: Props;
  children: View[];
  /** React's own handle on it. */
  instance: unknown;
}

export interface Size {
  width: number;
  height: number;
}

const ROW_HEIGHT = 70;
/** Worklets pass an object that has this key on as it is, which is what they do with a real native one. */
const NATIVE_MARK = { REANIMATED_MAGIC_KEY: true };
const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** Fabric's tree of views, without Yoga: a view that fills its parent is as high as the window, and any other as a row. */
export function createFabric({ callBack, copy, loop }: Bridge, window: Size) {
  const created = new Map<number, View>();
  let roots: View[] = [];
  let brokenTestId: string | undefined;
  let priority = PRIORITY.default;
  let dispatch: (instance: unknown, type: string, event: unknown) => void;

  function boxOf({ props }: View) {
    const fills = props.flex === 1 || props.flexGrow === 1 || (props.top >= 0 && props.bottom === 0);
    const height = typeof props.height === 'number' ? props.height : fills ? window.height : ROW_HEIGHT;
    return { x: 0, y: 0, width: window.width, height };
  }
  const rectOf = (view: View) => Object.values(boxOf(view));

  function send(view: View, type: string, event: object = {}) {
    loop.post(() => {
      priority = type === 'topLayout' ? PRIORITY.default : PRIORITY.discrete;
      dispatch(view.instance, type, copy({ target: view.tag, ...event }));
      // React reads the priority again in the microtasks that follow.
      loop.postToUi(() => (priority = PRIORITY.default));
    });
  }

  function layOut(view: View) {
    if (view.props.onLayout) send(view, 'topLayout', { layout: boxOf(view) });
    if (/^RNS(Modal)?Screen$/.test(view.name)) send(view, 'topAppear');
  }

  const clone = (view: View, children: View[], props?: Props): View => ({
    ...view,
    children,
    props: props ? { ...view.props, ...props } : view.props,
  });

  const measuring = {
    measure: (view: View, answer: (...rect: number[]) => void) => answer(...rectOf(view), 0, 0),
    measureInWindow: (view: View, answer: (...rect: number[]) => void) => answer(...rectOf(view)),
    measureLayout: (view: View, _from: View, _fail: unknown, answer: (...rect: number[]) => void) =>
      answer(...rectOf(view)),
    getBoundingClientRect: rectOf,
    setNativeProps: () => undefined,
  };

  const unmounted: View[] = [];
  const uiManager = {
    ...measuring,
    createNode(tag: number, name: string, _rootTag: number, props: Props | null, instance: unknown) {
      if (brokenTestId && props?.testID === brokenTestId) throw copy(new Error('Broken on purpose'));
      const view = { tag, name, props: props ?? {}, children: [], instance, ...NATIVE_MARK };
      created.set(tag, view);
      unmounted.push(view);
      return view;
    },
    cloneNodeWithNewChildren: (view: View, children: View[] = []) => clone(view, children),
    cloneNodeWithNewProps: (view: View, props: Props) => clone(view, view.children, props),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, [], props),
    appendChild(parent: View, child: View) {
      // Only a development build of React checks this, and a phone has no view for bare text.
      if (child.name === 'RCTRawText' && !/Text/.test(parent.name))
        throw copy(new Error(`The text "${child.props.text}" is straight inside ${parent.name}`));
      parent.children.push(child);
    },
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => void set.push(child),
    completeRoot(_rootTag: number, set: View[]) {
      roots = set;
      unmounted.splice(0).forEach(layOut);
    },
    registerEventHandler: (handler: typeof dispatch) => void (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: (tag: number) => created.get(tag),
    dispatchCommand: () => undefined,
    sendAccessibilityEvent: () => undefined,
    setIsJSResponder: () => undefined,
    configureNextLayoutAnimation: (_config: unknown, onEnd: () => void) => callBack(onEnd),
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => priority,
  };

  return {
    uiManager,
    dom: { ...measuring, linkRootNode: () => ({}), isConnected: () => true, getParentNode: () => null },
    roots: () => roots,
    /** A native event, such as `topChange`. */
    send,
    /** From now on, drawing the view with this test id throws. */
    breakView: (testId: string) => void (brokenTestId = testId),
  };
}
