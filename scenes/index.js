import Guidelines from './branding/Guidelines.js';
import Merchandise from './branding/Merchandise.js';
import Shopfront from './branding/Shopfront.js';
import Stationery from './branding/Stationery.js';
import AnnualReport from './chart/AnnualReport.js';
import Dashboard from './chart/Dashboard.js';
import Streamgraph from './chart/Streamgraph.js';
import YearWheel from './chart/YearWheel.js';
import Banking from './interface/Banking.js';
import MusicPlayer from './interface/MusicPlayer.js';
import OnlineShop from './interface/OnlineShop.js';
import Widgets from './interface/Widgets.js';
import Cans from './packaging/Cans.js';
import Chocolate from './packaging/Chocolate.js';
import Coffee from './packaging/Coffee.js';
import Skincare from './packaging/Skincare.js';
import Concert from './poster/Concert.js';
import Exhibition from './poster/Exhibition.js';
import FlowerMarket from './poster/FlowerMarket.js';
import Travel from './poster/Travel.js';

// The first of each category is free. A scene's id is also its key in locales/en/scenes.json.
const DRAWINGS = {
  interface: {
    banking: Banking,
    onlineShop: OnlineShop,
    musicPlayer: MusicPlayer,
    widgets: Widgets
  },
  branding: {
    stationery: Stationery,
    guidelines: Guidelines,
    shopfront: Shopfront,
    merchandise: Merchandise
  },
  packaging: { coffee: Coffee, cans: Cans, skincare: Skincare, chocolate: Chocolate },
  chart: {
    dashboard: Dashboard,
    annualReport: AnnualReport,
    streamgraph: Streamgraph,
    yearWheel: YearWheel
  },
  poster: { concert: Concert, exhibition: Exhibition, travel: Travel, flowerMarket: FlowerMarket }
};

export const CATEGORIES = Object.keys(DRAWINGS);

export const SCENES = CATEGORIES.flatMap((category) =>
  Object.entries(DRAWINGS[category]).map(([id, Drawing], index) => ({
    id,
    category,
    Drawing,
    isFree: index === 0
  }))
);

export const getScenesByCategory = (category) =>
  SCENES.filter((scene) => scene.category === category);
