'use client';

export { RenderErrorScreen as default } from '../screens/shell/render-error-screen';
