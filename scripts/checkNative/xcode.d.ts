declare module 'xcode' {
  export interface ProjectObject {
    name?: string;
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    children?: { value: string }[];
    files?: { value: string }[];
    buildSettings?: Record<string, unknown>;
  }

  /** A section maps each id to its object, and each `ID_comment` to a string. */
  export type ProjectSections = Record<string, Record<string, ProjectObject | string>>;

  export function project(path: string): {
    parseSync(): { hash: { project: { objects: ProjectSections } } };
  };
}
