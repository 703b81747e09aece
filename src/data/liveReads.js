import { withoutDates } from './changes';
import { isRefusal } from './errors';
import { answerLocally } from './localQuery';
import { changedDocument, applyChanges } from './overlay';

const ID_SEPARATORS = /[^A-Za-z0-9-]+/;

/** A source says what to listen to, and under which `key` the cache and the mirror hold it. */
export const documentSource = (path) => ({ key: path, version: path, path });

export function querySource(query, name) {
  const version = JSON.stringify(query);
  return { key: `${query.path ?? query.group}?${name ?? version}`, version, query };
}

/** Feeds listeners' answers to the in-memory cache and the mirror. */
export function createLiveReads({ backend, cache, mirror, listeners }) {
  const keptKeys = new Set();

  const update = (key, changes) => cache.setQueryData([key], (state) => ({ ...state, ...changes }));

  function save(key, { query, value }) {
    update(key, { query, value });
    mirror.put(key, { query, value }, { keep: keptKeys.has(key) });
  }

  const feedOf = ({ key, version, path, query }) => ({
    version,
    open(onAnswer, onError) {
      const onData = (value) => {
        onAnswer();
        save(key, { query: query && withoutDates(query), value });
        update(key, { error: null, confirmedVersion: version });
      };
      return query
        ? backend.watchQuery(query, onData, onError)
        : backend.watchDocument(path, onData, onError);
    },
    onFailure(error) {
      if (isRefusal(error)) mirror.remove(key);
      update(key, isRefusal(error) ? { error, value: undefined } : { error });
    },
  });

  return {
    watch(source, { keep }) {
      if (keep && !keptKeys.has(source.key)) {
        keptKeys.add(source.key);
        const saved = mirror.get(source.key);
        if (saved) mirror.put(source.key, saved, { keep });
      }
      return listeners.hold(source.key, feedOf(source));
    },

    /** Removes each mirror entry whose key holds `id`. Open listeners restore what is still readable. */
    async purge(id) {
      const keys = mirror.keysStarting('').filter((key) => key.split(ID_SEPARATORS).includes(id));
      const removals = keys.map(mirror.remove);
      keys.forEach(listeners.reopen);
      await Promise.all(removals);
    },

    /** Folds acknowledged changes in, since their listener may be slower or not running. */
    absorb(collection, changes) {
      for (const id of new Set(changes.map((change) => change.id))) {
        const saved = mirror.get(`${collection}/${id}`);
        if (saved)
          save(`${collection}/${id}`, { value: changedDocument(saved.value, id, changes) });
      }
      for (const key of mirror.keysStarting(`${collection}?`)) {
        const saved = mirror.get(key);
        if (!saved) continue;
        const { query, value } = saved;
        save(key, { query, value: answerLocally(query, applyChanges(value, changes)) });
      }
    },
  };
}
