import { layOver, touchedBy, type Edit } from '../api';
import type { ResourceName, Resources } from '../api/resource';

/** Lays waiting edits over cached data, each edit once however long the queue grows. */
export function createViews() {
  const views = new Map<ResourceName, { cached: unknown; edits: Edit[]; shown: unknown }>();

  return {
    of<Name extends ResourceName>(name: Name, cached: Resources[Name], waiting: Edit[]): Resources[Name] {
      const edits = waiting.filter((edit) => touchedBy(edit).includes(name));
      const last = views.get(name);
      const canGoOn = last?.cached === cached && last.edits.every((edit, place) => edit === edits[place]);
      const shown = canGoOn
        ? layOver(name, last.shown as Resources[Name], edits.slice(last.edits.length))
        : layOver(name, cached, edits);
      views.set(name, { cached, edits, shown });
      return shown;
    },

    /** An accepted edit moves from the queue into the cache, which changes nothing on screen. */
    moveIntoCache(name: ResourceName, edit: Edit, cache: { before: unknown; after: unknown }) {
      const last = views.get(name);
      if (!last || last.cached !== cache.before || last.edits[0] !== edit) return;
      const edits = last.edits.slice(1);
      views.set(name, { cached: cache.after, edits, shown: edits.length > 0 ? last.shown : cache.after });
    },
  };
}
