import app from '../../app.json';

export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

export default { expoConfig: app.expo, executionEnvironment: ExecutionEnvironment.Bare };
