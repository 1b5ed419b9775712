import type { TFunction } from 'i18next';
import type { StackParams } from '../../src/routes/types';
import type { FakeApi } from '../fake-api/FakeApi';
import type { DeviceSetup } from '../fake-api/fakeDevice';

/** A route name and its params. */
export type RouteTarget = {
  [Name in keyof StackParams]: [Name, StackParams[Name]?];
}[keyof StackParams];

export interface AppSetup extends DeviceSetup {
  /** Opens on top of the user's first screen. */
  route?: RouteTarget;
  /** False acts as an Android build without a Maps key. */
  hasMap?: boolean;
  /** Changes the fake API's records or routes before the app starts. */
  prepare?(api: FakeApi): void;
}

/** A label or text to press, or a field's label with the text to type into it. */
export type Press = string | { label: string; text: string };

/** One screen in one state. Screenshots, the axe run and the render test all use the same list. */
export interface Scenario extends AppSetup {
  /** `<area>/<screen>[-<state>]` */
  name: string;
  /** Returns the presses that reach a sheet or a later step, in order. */
  listPresses?(t: TFunction): Press[];
  /** The only error that the scenario may log. */
  expectedError?: RegExp;
  /** Also captures the screen while loading, after an error and offline. */
  hasNetworkStates?: boolean;
  /** Also captures the form while it submits and after a failure. `values`, by field label, and `presses` fill it. */
  getForm?(t: TFunction): {
    submitLabel: string;
    values?: Record<string, string>;
    presses?: Press[];
  };
}
