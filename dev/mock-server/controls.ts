import type { CameraSite } from './camera-site';
import type { FeedServer } from './feeds/feed-server';
import type { ContentControls, FaultControls, Observations } from './mock-server-types';
import type { ServerState } from './state/server-state';
import { getPageElement } from './pages/get-page-element';
import { createVariable } from './state/variable-store';

type ServerParts = { state: ServerState; feeds: FeedServer; cameraSite: CameraSite };

export function createContentControls({ state, cameraSite }: ServerParts): ContentControls {
  const { variables, pages, devices, images } = state;
  const addVariable: ContentControls['addVariable'] = variable => variables.put(createVariable(variable));
  const addPage: ContentControls['addPage'] = (page) => {
    images.addPageImages(page);
    pages.put({ ...page, remoteDisplay: true });
  };
  return {
    pushVariable: ({ variableId, value }) => variables.update(variableId, { value }),
    getVariable: variableId => variables.find(variableId),
    getVariables: () => variables.list(),
    addVariable,
    addVariables: newVariables => newVariables.forEach(addVariable),
    renameVariable: (variableId, name) => variables.update(variableId, { name }),
    deleteVariable: variableId => variables.delete(variableId),
    setVariableHidden: (variableId, isHidden) => variables.update(variableId, { remoteDisplay: !isHidden }),
    addPage,
    addPages: newPages => newPages.forEach(addPage),
    deletePage: pageId => pages.delete(pageId),
    setPageHidden: (pageId, isHidden) => pages.update(pageId, { remoteDisplay: !isHidden }),
    getElementRect: (pageId, elementName) => getPageElement(pages.get(pageId), elementName).rect,
    getDevice: deviceId => devices.get(deviceId),
    updateDevice: (deviceId, changes) => devices.update(deviceId, changes),
    replaceImage: (name, body) => images.replace(name, body),
    setOwnerFile: (path, html) => state.ownerFiles.set(path, html),
    setCameraFile: (path, html) => cameraSite.files.set(path, html),
  };
}

export function createFaultControls({ state, feeds }: ServerParts): FaultControls {
  const { faults } = state;
  return {
    setSecret: (secret) => {
      state.secret = secret;
      state.sessionIds.clear();
      feeds.dropSockets();
    },
    setLatency: (latencyMs) => {
      state.latencyMs = latencyMs;
    },
    setSilent: (isSilent) => {
      faults.setSilent(isSilent);
      feeds.setPaused(isSilent);
    },
    setHttpFault: fault => faults.setHttpFault(fault),
    setPageFault: (pageId, fault) => fault ? faults.pageFaults.set(pageId, fault) : faults.pageFaults.delete(pageId),
    clearFaults: () => {
      faults.clear();
      feeds.setPaused(false);
    },
    dropSockets: () => feeds.dropSockets(),
    sendRaw: (data, feed = 'variable-feed') => feeds.broadcast(feed, data),
  };
}

export function createObservations({ state, feeds, cameraSite }: ServerParts): Observations {
  return {
    getRequests: () => state.requestLog.list(),
    getCameraRequests: () => cameraSite.requestLog.list(),
    getActions: () => state.actionLog.list(),
    getTappedNames: () => state.actionLog.list().map(action => action.elementName),
    getSocketMessages: () => state.socketMessageLog.list(),
    clearLogs: () => {
      state.clearLogs();
      cameraSite.requestLog.clear();
    },
    getOpenSocketCount: feed => feeds.listSockets(feed).length,
    getOpenStreamCount: () => state.imageStreams.size,
    getOpenLongPollCount: () => state.longPolls.size,
    getOpenCameraStreamCount: camera => cameraSite.getOpenStreamCount(camera),
  };
}
