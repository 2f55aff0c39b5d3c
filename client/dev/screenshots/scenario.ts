import type { Page } from '@playwright/test';
import type { ApiClient, SampleUserName } from '../local-servers/api-client';

/** Controls are found by accessibility label. */
export interface ScenarioTools {
  page: Page;
  /** Calls the API as the scenario's user. */
  api: ApiClient;
  /** Returns a client that calls the API as the sample operator. */
  signInOperator(): Promise<ApiClient>;
  /** Translates a key into the language of this run. */
  t(key: string, params?: Record<string, string | number>): string;
  pressControl(label: string | RegExp): Promise<void>;
  typeText(label: string | RegExp, text: string): Promise<void>;
  /** Attaches sample drawings, such as `sofa`, through the gallery button. */
  attachPhotos(...drawingNames: string[]): Promise<void>;
  /** Takes a further screenshot, named `<scenario>-<name>`. */
  captureScreenshot(name: string): Promise<void>;
}

export interface Scenario {
  name: string;
  /** `new` is an account with no records. Without a user the app starts signed out. */
  user?: SampleUserName | 'new';
  route: string | ((api: ApiClient) => Promise<string>);
  /** Runs before the screenshot is taken. Confirmation dialogs are accepted. */
  runSteps?: (tools: ScenarioTools) => Promise<void>;
}
