interface Service {
  stop(): Promise<void>;
}

export interface ServiceGroup extends Service {
  add<AddedService extends Service>(service: AddedService): AddedService;
}

/** Stops its services in reverse order, so that each outlives those that depend on it. */
export function createServiceGroup(): ServiceGroup {
  const services: Service[] = [];
  return {
    add(service) {
      services.push(service);
      return service;
    },
    async stop() {
      for (const service of services.splice(0).reverse()) await service.stop();
    },
  };
}
